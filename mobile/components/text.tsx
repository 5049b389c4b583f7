import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, type Colour } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  colour?: Colour;
}

const variants = StyleSheet.create(TYPE);

export function Text({ variant = 'body', colour = 'text', style, ...props }: Props): ReactNode {
  const color = usePalette()[colour];
  return <NativeText {...props} style={[variants[variant], { color }, style]} />;
}

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant="lead" {...props} />;
}
