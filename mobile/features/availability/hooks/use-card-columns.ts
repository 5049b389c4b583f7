import { useWindowDimensions } from 'react-native';
import { BREAKPOINT, RAIL_WIDTH } from '@/constants/theme';

const ROOMY_CARD = 176;
const TIGHT_CARD = 140;

/** Two across on a phone and more when wider; one only when large text needs the room. */
export function useCardColumns(): number {
  const { width, fontScale } = useWindowDimensions();
  const room = (width >= BREAKPOINT.tablet ? width - RAIL_WIDTH - 16 : width) / fontScale;
  return room < 2 * TIGHT_CARD ? 1 : Math.max(2, Math.floor(room / ROOMY_CARD));
}
