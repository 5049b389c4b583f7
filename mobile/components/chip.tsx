import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touch } from './touch';

interface Props {
  label: string;
  onPress: () => void;
}

/** One of a strip of views on a list, such as "Finfish 7". */
export function Chip({ label, selected, onPress }: Props & { selected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Touch role="radio" aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant={selected ? 'strong' : 'body'} colour={selected ? 'onFill' : 'text'}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

/** A filter in force, which a tap takes off. */
export function RemovableChip({ label, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touch aria-label={`Remove filter ${label}`} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, styles.removable]}>
        <Text variant="label" colour="brand">
          {label}
        </Text>
        <Icon name="close" size={16} colour="brand" />
      </View>
    </Touch>
  );
}

interface StripProps {
  label: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

/** A row of chips that scrolls sideways from one edge of its slab to the other. */
export function ChipStrip({ label, role = 'radiogroup', children }: StripProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = defineStyles((palette) => ({
  target: { minHeight: TARGET, justifyContent: 'center', borderRadius: RADIUS.chip },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.chip,
    backgroundColor: palette.well,
  },
  selected: { backgroundColor: palette.brandFill },
  removable: {
    minHeight: 32,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.s,
    backgroundColor: palette.brandTint,
  },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { gap: SPACE.s, paddingHorizontal: SPACE.l },
}));
