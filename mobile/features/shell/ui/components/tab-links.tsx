import { router, usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touch } from '@/components/touch';
import { Wordmark } from '@/components/wordmark';
import { RADIUS, RAIL_WIDTH, SPACE } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { tapFeedback } from '@/services/haptics';
import type { Tab } from '../../destinations';
import { useTabBadges } from '../../hooks/use-tab-badges';

/** The tabs: a bar at the foot of a phone, or a rail beside a wide window. */
export function TabLinks({ tabs, rail }: { tabs: readonly Tab[]; rail?: boolean }): ReactNode {
  const styles = useStyles();
  const path = usePathname();
  const badges = useTabBadges();
  const { top, bottom } = useSafeAreaInsets();

  // The rail also shows beside screens that lie over the tabs, and marks the one beneath.
  const onTab = tabs.some(({ href }) => href === path);
  const [current, setCurrent] = useState(path);
  if (onTab && current !== path) setCurrent(path);

  const open = (href: Tab['href']): void => {
    tapFeedback();
    if (onTab) router.navigate(href);
    else router.dismissTo(href);
  };

  return (
    <View
      role="navigation"
      aria-label="Main"
      style={rail ? [styles.rail, { paddingTop: top }] : [styles.bar, { paddingBottom: bottom }]}
    >
      {rail && (
        <View style={styles.wordmark}>
          <Wordmark variant="title" colour="brand" />
        </View>
      )}
      <View role="tablist" style={rail ? styles.railTabs : styles.barTabs}>
        {tabs.map(({ href, name, icon }) => {
          const selected = href === current;
          const colour = selected ? 'brand' : 'muted';
          const count = badges[href] ?? 0;
          const [plain, bold] = rail
            ? (['body', 'strong'] as const)
            : (['caption', 'label'] as const);
          return (
            <Touch
              key={href}
              role="tab"
              aria-selected={selected}
              aria-label={count ? `${name}, ${count}` : name}
              onPress={() => open(href)}
              style={rail ? [styles.railTab, selected && styles.selectedRailTab] : styles.barTab}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={24} colour={colour} />
              <Text
                variant={selected ? bold : plain}
                colour={colour}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={rail ? styles.railName : styles.barName}
              >
                {name}
              </Text>
              <Badge count={count} style={!rail && styles.barBadge} />
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.line,
    backgroundColor: palette.slab,
  },
  barTabs: { flexDirection: 'row' },
  // A long name takes room from its neighbours before it is cut short.
  barTab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '18%',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
  barName: { fontSize: 11, letterSpacing: -0.2 },
  barBadge: { position: 'absolute', top: 3, left: '50%', marginLeft: 3 },
  rail: {
    width: RAIL_WIDTH,
    marginRight: SPACE.s,
    paddingHorizontal: SPACE.m,
    backgroundColor: palette.slab,
  },
  wordmark: { paddingHorizontal: SPACE.s, paddingVertical: 18 },
  railTabs: { gap: SPACE.xs },
  railTab: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
  },
  selectedRailTab: { backgroundColor: palette.brandTint },
  railName: { flex: 1 },
}));
