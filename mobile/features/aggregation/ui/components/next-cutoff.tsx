import { formatTimeLeft } from '@tidecall/domain/countdown';
import type { Aggregation } from '@tidecall/domain/schemas/aggregation';
import { formatCutoff } from '@tidecall/domain/time-words';
import { countOf } from '@tidecall/domain/words';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { Countdown } from '@/components/countdown';
import { FieldNote } from '@/components/field-note';
import { FirstFew } from '@/components/first-few';
import { Row } from '@/components/layout';
import { Meter } from '@/components/meter';
import { RowLink } from '@/components/row-link';
import { Sheet } from '@/components/sheet';
import { Slab } from '@/components/slab';
import { SpeciesRow } from '@/components/species-tile';
import { Heading, Text } from '@/components/text';
import { orderedWords } from '@/features/listings/listing-words';
import { useClock, useToday } from '@/hooks/use-clock';

interface Props {
  cutoff: NonNullable<Aggregation['nextCutoff']>;
}

function Holdings({ cutoff, onLeave }: Props & { onLeave?: () => void }): ReactNode {
  const { cutoffAt, listings, listingCount, orderedCount } = cutoff;
  const when = formatCutoff(Date.parse(cutoffAt), useToday());
  const outcome =
    orderedCount > 0 ? `${countOf(orderedCount, 'request')} will go out` : 'no request will go out';
  return (
    <>
      <Text colour="muted">{`${when}. As orders stand, ${outcome}.`}</Text>
      <FirstFew items={listings} count={10}>
        {(listing) => (
          <RowLink key={listing.id} to={`/listings/${listing.id}`} onLeave={onLeave}>
            <SpeciesRow of={listing} details={[listing.harvesterName, orderedWords(listing)]}>
              <Meter part={listing.reservedQty} whole={listing.estQty} />
            </SpeciesRow>
          </RowLink>
        )}
      </FirstFew>
      {listingCount > listings.length && (
        <FieldNote hint={`The other ${listingCount - listings.length} are under Listings.`} />
      )}
    </>
  );
}

export function NextCutoffSlab({ cutoff }: Props): ReactNode {
  return (
    <Slab>
      <Row spread>
        <Heading>Next cutoff</Heading>
        <Countdown cutoffAt={cutoff.cutoffAt} calm="brand" />
      </Row>
      <Holdings cutoff={cutoff} />
    </Slab>
  );
}

/** Where there is no room for the slab: one line, which opens it as a sheet. */
export function NextCutoffBanner({ cutoff }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  // A banner is read aloud as it changes, so it leaves out the seconds.
  const left = useClock(
    (now) => formatTimeLeft(Date.parse(cutoff.cutoffAt), now)?.replace(/ \d+s$/, '') ?? '0m',
  );
  const close = (): void => setOpen(false);
  return (
    <>
      <Banner
        tone="brand"
        icon="time-outline"
        message={`Next cutoff in ${left === '0m' ? 'a moment' : left}, for`}
        action={{ label: countOf(cutoff.listingCount, 'listing'), onPress: () => setOpen(true) }}
      />
      {open && (
        <Sheet title="Next cutoff" onClose={close}>
          <Holdings cutoff={cutoff} onLeave={close} />
        </Sheet>
      )}
    </>
  );
}
