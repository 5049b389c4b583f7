import type { Listing } from '@tidecall/domain/schemas/listings';
import { formatQty } from '@tidecall/domain/quantity';
import { formatCutoff, formatNearDay } from '@tidecall/domain/time-words';
import type { ReactNode } from 'react';
import { Countdown } from '@/components/countdown';
import { Column, Row } from '@/components/layout';
import { Meter } from '@/components/meter';
import { Slab } from '@/components/slab';
import { SpeciesRow } from '@/components/species-tile';
import { Heading, Text } from '@/components/text';
import { useToday } from '@/hooks/use-clock';

export function OpenListingsSlab({ listings }: { listings: readonly Listing[] }): ReactNode {
  const today = useToday();
  return (
    <Slab>
      <Column>
        <Heading variant="heading">Still taking orders</Heading>
        <Text colour="muted">Orders become a request at the cutoff.</Text>
      </Column>
      <Column gap="xl">
        {listings.map((listing) => (
          <Column key={listing.id} gap="s">
            <Row spread>
              <Text variant="lead">{formatNearDay(listing.harvestDay, today)}</Text>
              <Countdown cutoffAt={listing.cutoffAt} />
            </Row>
            <SpeciesRow
              of={listing}
              details={[`Cutoff ${formatCutoff(Date.parse(listing.cutoffAt), today)}`]}
            >
              <Text>{`${listing.reservedQty} of ${formatQty(listing.estQty, listing.unit)} ordered so far`}</Text>
              <Meter part={listing.reservedQty} whole={listing.estQty} />
            </SpeciesRow>
          </Column>
        ))}
      </Column>
    </Slab>
  );
}
