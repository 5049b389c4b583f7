import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { Colour } from '@/constants/theme';
import { useInk } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
}

/** The glyph alone: the font is loaded at the start, so no icon needs to look for it again. */
export function Icon({ name, size = 20, colour = 'text' }: Props): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, useInk(colour), { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
