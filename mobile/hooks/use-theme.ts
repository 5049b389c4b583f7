import { createContext, useContext } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { PALETTES, type Colour, type Palette, type Scheme } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(SchemeContext)];
}

/** Gives a hook for a style sheet that is made once for each colour scheme. */
export function defineStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (palette: Palette) => T,
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme): T =>
    (sheets[scheme] ??= StyleSheet.create(describe(PALETTES[scheme])));
  return function useStyles(): T {
    return sheetFor(useContext(SchemeContext));
  };
}

const useInks = defineStyles((palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])),
);

/** A text colour from a style sheet, which on the web is much cheaper than an inline one. */
export function useInk(colour: Colour): StyleProp<TextStyle> {
  return useInks()[colour];
}
