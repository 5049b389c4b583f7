import {
  isOrderable,
  NO_LONGER_OFFERED,
  ORDERING_CLOSED,
  remainingQty,
  supplyOf,
} from '@tidecall/domain/ordering';
import { formatQty } from '@tidecall/domain/quantity';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { formatCutoff, formatDay } from '@tidecall/domain/time-words';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { Fact } from '@/components/fact';
import { Figure } from '@/components/figure';
import { Column, Row } from '@/components/layout';
import { ScientificName } from '@/components/scientific-name';
import { goBack } from '@/components/screen';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { Heading, Text } from '@/components/text';
import { Timeline } from '@/components/timeline';
import { CONTROL } from '@/constants/theme';
import { useClock, useToday } from '@/hooks/use-clock';
import { useWidthOf } from '@/hooks/use-width';
import { useQuantityDraft } from '../../hooks/use-quantity-draft';
import { DraftStepper } from './draft-stepper';
import { SUPPLY_COLOURS, supplyWords, UnitPrice } from './listing-figures';
import { ListingPicture } from './listing-picture';

export const HERO_HEIGHT = 200;

function AddBar({ listing }: { listing: Listing }): ReactNode {
  const draft = useQuantityDraft(listing, goBack);
  return (
    <ActionBar error={draft.problem}>
      <DraftStepper listing={listing} draft={draft} style={styles.stepper} />
      <Button fill label={draft.label} disabled={Boolean(draft.problem)} onPress={draft.save} />
    </ActionBar>
  );
}

export function ListingDetails({
  listing,
  onRefresh,
}: {
  listing: Listing;
  onRefresh: () => unknown;
}): ReactNode {
  const today = useToday();
  const wide = useWidthOf('desktop');
  const supply = useClock((now) => supplyOf(listing, now));
  const open = isOrderable(supply);
  const whyClosed = listing.status === 'withdrawn' ? NO_LONGER_OFFERED : ORDERING_CLOSED;
  const steps = [
    { name: 'Order by', when: formatCutoff(Date.parse(listing.cutoffAt), today), reached: true },
    { name: 'Harvest', when: formatDay(listing.harvestDay), reached: today >= listing.harvestDay },
    {
      name: 'Delivery',
      when: formatDay(listing.deliveryDate),
      reached: today >= listing.deliveryDate,
    },
  ];

  const story = (
    <>
      <Slab>
        <Fact icon="person-outline" label="Who" value={listing.harvesterName} />
        <Fact icon="location-outline" label="Where" value={listing.region} />
        <Fact icon="boat-outline" label="How" value={listing.harvestMethod} />
      </Slab>
      <Slab>
        <Timeline steps={steps} />
      </Slab>
      {listing.notes !== null && (
        <Slab>
          <Heading>Notes</Heading>
          <Text>{listing.notes}</Text>
        </Slab>
      )}
    </>
  );

  return (
    <>
      <Slabs aside={story} onRefresh={onRefresh}>
        <Slab>
          <ListingPicture
            listing={listing}
            supply={supply}
            height={wide ? 1.8 * HERO_HEIGHT : HERO_HEIGHT}
          />
          <Column>
            <Text variant="lead">{listing.form}</Text>
            <ScientificName species={listing.species} />
          </Column>
          <Row>
            <Figure label="Price">
              <UnitPrice listing={listing} />
            </Figure>
            <Figure label={supply === 'low' ? 'Running low' : 'Still available'}>
              <Text variant="lead" colour={SUPPLY_COLOURS[supply]}>
                {open
                  ? formatQty(remainingQty(listing), listing.unit)
                  : supplyWords(listing, supply)}
              </Text>
            </Figure>
          </Row>
        </Slab>
      </Slabs>
      {open ? (
        <AddBar listing={listing} />
      ) : (
        <ActionBar hint={supply === 'sold_out' ? 'All of this catch has been ordered.' : whyClosed}>
          <Button fill kind="secondary" label="See what else is on" onPress={goBack} />
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({ stepper: { width: '48%', minWidth: 148, minHeight: CONTROL } });
