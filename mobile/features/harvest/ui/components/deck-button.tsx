import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';

/** A button for one wet hand: taller than the rest, and sharing its row's width. */
export function DeckButton(
  props: Omit<ComponentProps<typeof Button>, 'style' | 'fill'>,
): ReactNode {
  return <Button {...props} fill style={styles.tall} />;
}

const styles = StyleSheet.create({ tall: { minHeight: 60 } });
