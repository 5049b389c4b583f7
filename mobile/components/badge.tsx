import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles } from '@/hooks/use-theme';
import { Text } from './text';

/** A count on a control, whose own label should say it too. Nothing shows for none. */
export function Badge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="label" colour="onFill" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: 9,
    backgroundColor: palette.urgent,
    pointerEvents: 'none',
  },
}));
