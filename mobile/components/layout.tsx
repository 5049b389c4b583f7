import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends Props {
  wrap?: boolean;
  /** One child at each end, or on a line each if they do not fit. */
  spread?: boolean;
}

export function Row({ gap = 's', fill, wrap, spread, style, ...props }: RowProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap: SPACE[gap] },
        fill && styles.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

export function Column({ gap, fill, style, ...props }: Props): ReactNode {
  return <View {...props} style={[gap && { gap: SPACE[gap] }, fill && styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
