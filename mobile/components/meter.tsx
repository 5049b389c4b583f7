import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';

/** Draws a share that the words beside it also give. */
export function Meter({ part, whole }: { part: number; whole: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${Math.min(100, (100 * part) / whole)}%` }]} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: { marginTop: SPACE.xs, borderRadius: 3, backgroundColor: palette.well },
  fill: { height: 6, borderRadius: 3, backgroundColor: palette.brandFill },
}));
