import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { Colour } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
}

export function Icon({ name, size = 20, colour = 'text' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[colour]} />;
}
