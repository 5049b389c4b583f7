import { Montserrat_500Medium_Italic } from '@expo-google-fonts/montserrat/500Medium_Italic';
import { findSpecies } from '@tidecall/domain/species';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { FONT } from '@/constants/theme';
import { Text } from './text';

/** The only italics in the app, so their font loads here and not at the start. */
export function ScientificName({ species }: { species: string }): ReactNode {
  const [loaded] = useFonts({ Montserrat_500Medium_Italic });
  const name = findSpecies(species)?.scientificName;
  if (!name) return null;
  return (
    <Text variant="caption" colour="muted" style={loaded && { fontFamily: FONT.italic }}>
      {name}
    </Text>
  );
}
