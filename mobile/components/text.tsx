import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, type Colour } from '@/constants/theme';
import { useInk } from '@/hooks/use-theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  colour?: Colour;
}

const variants = StyleSheet.create(TYPE);

export function Text({ variant = 'body', colour = 'text', style, ...props }: Props): ReactNode {
  return <NativeText {...props} style={[variants[variant], useInk(colour), style]} />;
}

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant="lead" {...props} />;
}
