import { selectCartLines } from '@/features/cart/cart-slice';
import { useDesk } from '@/features/desk/hooks/use-desk';
import { useNewsCount } from '@/features/notices/hooks/use-news';
import { useStored } from '@/store/hooks';
import type { Tab } from '../destinations';

export function useTabBadges(): Partial<Record<Tab['href'], number>> {
  const desk = useDesk();
  return {
    '/cart': useStored((state) => selectCartLines(state).length),
    '/orders': useNewsCount('order'),
    '/invoices': useNewsCount('invoice'),
    '/requests': useNewsCount('request'),
    '/aggregation': desk?.needCount,
    '/more': desk && desk.roleRequestCount + desk.stuckLetterCount,
  };
}
