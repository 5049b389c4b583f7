import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lies over the whole app, sheets included, and lets every touch through. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.layer}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
