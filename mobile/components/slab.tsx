import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { Touch, type TouchProps } from './touch';

export function Slab({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().slab, style]} />;
}

/** A slab that opens its record. In a list's row it is as tall as its neighbour. */
export function TouchSlab({ style, ...props }: TouchProps): ReactNode {
  const styles = useStyles();
  return <Touch {...props} style={[styles.slab, styles.level, style]} />;
}

/** A slab that runs to the foot of the screen, for a list or a whole-screen state. */
export function TallSlab({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().tall, style]} />;
}

const useStyles = defineStyles((palette) => ({
  slab: {
    backgroundColor: palette.slab,
    borderRadius: RADIUS.slab,
    padding: SPACE.l,
    gap: SPACE.m,
  },
  level: { flexGrow: 1 },
  tall: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: palette.slab,
    borderTopLeftRadius: RADIUS.slab,
    borderTopRightRadius: RADIUS.slab,
  },
}));
