import { sumTotals, totalsOf } from '@tidecall/domain/money';
import type { ReactNode } from 'react';
import { RowsSkeleton } from '@/components/skeleton';
import { Sums } from '@/components/sums';
import { useMarketQuery } from '@/features/session/session-api';

/** What these orders should be invoiced for. Each is given as its lines' amounts. */
export function Estimate({ orders }: { orders: readonly (readonly number[])[] }): ReactNode {
  const market = useMarketQuery().data;
  if (!market) return <RowsSkeleton slabs={[1]} />;
  return (
    <Sums
      totals={sumTotals(orders.map((amounts) => totalsOf(amounts, market.gstPercent)))}
      note="You pay after delivery, for the weight delivered."
    />
  );
}
