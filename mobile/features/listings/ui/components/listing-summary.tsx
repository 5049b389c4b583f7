import { formatQty } from '@tidecall/domain/quantity';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { formatCutoff, formatDay } from '@tidecall/domain/time-words';
import type { ReactNode } from 'react';
import { Countdown } from '@/components/countdown';
import { Figure } from '@/components/figure';
import { Column, Row } from '@/components/layout';
import { Meter } from '@/components/meter';
import { Slab } from '@/components/slab';
import { SpeciesRow } from '@/components/species-tile';
import { Text } from '@/components/text';
import { Timeline } from '@/components/timeline';
import { UnitPrice } from '@/features/availability/ui/components/listing-figures';
import { useToday } from '@/hooks/use-clock';
import { holdsOrders, orderedWords } from '../../listing-words';

export function ListingSummary({ listing }: { listing: Listing }): ReactNode {
  const today = useToday();
  const { status, cutoffAt, harvestDay, deliveryDate } = listing;
  const closed = status === 'closed';
  const steps = [
    { name: 'Cutoff', when: formatCutoff(Date.parse(cutoffAt), today), reached: closed },
    { name: 'Harvest', when: formatDay(harvestDay), reached: closed && today >= harvestDay },
    { name: 'Delivery', when: formatDay(deliveryDate), reached: closed && today >= deliveryDate },
  ];
  return (
    <>
      <Slab>
        <SpeciesRow
          of={listing}
          details={[listing.form, `${listing.harvestMethod} · ${listing.region}`]}
        />
        {listing.notes !== null && <Text colour="muted">{listing.notes}</Text>}
        <Row>
          <Figure label="Price">
            <UnitPrice listing={listing} />
          </Figure>
          <Figure label="Order step">
            <Text variant="lead">{formatQty(listing.increment, listing.unit)}</Text>
          </Figure>
        </Row>
        <Column gap="xs">
          <Row spread>
            <Text variant="strong">{orderedWords(listing)}</Text>
            {status === 'published' && <Countdown cutoffAt={cutoffAt} />}
          </Row>
          {holdsOrders(listing) && <Meter part={listing.reservedQty} whole={listing.estQty} />}
        </Column>
      </Slab>
      <Slab>
        <Timeline steps={steps} />
      </Slab>
    </>
  );
}
