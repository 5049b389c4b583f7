import { groupBy } from '@tidecall/domain/group-by';
import { formatQty, sumQty } from '@tidecall/domain/quantity';
import type { Stop } from '@tidecall/domain/schemas/deliveries';
import { countOf } from '@tidecall/domain/words';
import type { ReactNode } from 'react';
import { Slab } from '@/components/slab';
import { SpeciesRow } from '@/components/species-tile';
import { Heading, Text } from '@/components/text';

/** What is confirmed and not yet delivered, by lot: the list to load the van by. */
export function LoadSlab({ stops }: { stops: readonly Stop[] }): ReactNode {
  const lines = stops
    .flatMap(({ orders }) => orders.flatMap((order) => order.lines))
    .filter(({ confirmedQty, deliveredQty }) => confirmedQty && deliveredQty === null);
  return (
    <Slab>
      <Heading>Still to deliver</Heading>
      {lines.length === 0 && <Text colour="muted">Nothing that is confirmed is left.</Text>}
      {[...groupBy(lines, (line) => line.listingId)].map(([listingId, shares]) => {
        const [first] = shares;
        const qty = sumQty(shares.map(({ confirmedQty }) => confirmedQty ?? 0));
        return (
          <SpeciesRow
            key={listingId}
            of={first}
            details={[first.lotCode ?? first.harvesterName, countOf(shares.length, 'order')]}
            trailing={<Text variant="price">{formatQty(qty, first.unit)}</Text>}
          />
        );
      })}
    </Slab>
  );
}
