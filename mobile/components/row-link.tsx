import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { Touch, type TouchProps } from './touch';

interface Props extends TouchProps {
  to: Href;
  /** Closes the sheet that the row is in. */
  onLeave?: () => void;
}

/** A row inside a slab or a sheet that opens its record. */
export function RowLink({ to, onLeave, style, ...props }: Props): ReactNode {
  const open = (): void => {
    onLeave?.();
    router.navigate(to);
  };
  return <Touch {...props} onPress={open} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({ row: { borderRadius: RADIUS.control } });
