import { selectCartLines } from '@/features/cart/cart-slice';
import { useStored } from '@/store/hooks';
import type { Tab } from '../destinations';

export function useTabBadges(): Partial<Record<Tab['href'], number>> {
  return { '/cart': useStored((state) => selectCartLines(state).length) };
}
