import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { Touch, type TouchProps } from './touch';

/** A row inside a slab that opens its record. */
export function RowLink({ to, style, ...props }: TouchProps & { to: Href }): ReactNode {
  return <Touch {...props} onPress={() => router.navigate(to)} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({ row: { borderRadius: RADIUS.control } });
