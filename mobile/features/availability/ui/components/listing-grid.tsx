import type { Listing, Week } from '@tidecall/domain/schemas/listings';
import { countOf } from '@tidecall/domain/words';
import { router } from 'expo-router';
import { memo, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { List, type ListRef } from '@/components/list';
import { TallSlab } from '@/components/slab';
import { SHADOW, SPACE, TARGET } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useLastCutoff, useToday } from '@/hooks/use-clock';
import { useDelayedValue } from '@/hooks/use-delayed-value';
import { useStored } from '@/store/hooks';
import { selectFavourites } from '../../favourites-slice';
import type { Filters } from '../../filters';
import { useCardColumns } from '../../hooks/use-card-columns';
import type { Settling } from '../../hooks/use-settling';
import { useSteadyOrder } from '../../hooks/use-steady-order';
import { inCategory, matchListings } from '../../match-listings';
import { sortListings } from '../../sort-listings';
import { FilterChips } from './filter-chips';
import { useFilters } from './filters-provider';
import { ListingCard } from './listing-card';
import { NoMatches, type OtherWeek } from './no-matches';

interface Props {
  week: Week;
  other: OtherWeek;
  /** Stands above the cards. */
  notice: ReactNode;
  onAdd: (id: string) => void;
  settling: Settling;
}

interface CardsProps extends Props {
  filters: Filters;
}

// Enough to have the next row ready. Every card drawn ahead is drawn again at each keystroke.
const DRAW_AHEAD = 100;

const openListing = (id: string): void => router.navigate(`/listing/${id}`);

/** A chip or a typed letter shows at once, and the cards follow without holding up the next one. */
export function ListingGrid(props: Props): ReactNode {
  const { filters } = useFilters();
  // Delayed as one value, or a frame could show one week's cards under another week's notice.
  const currentProps = useMemo(() => ({ ...props, filters }), [props, filters]);
  const delayedProps = useDelayedValue(currentProps);
  return <Cards {...delayedProps} />;
}

const Cards = memo(function Cards({
  week,
  other,
  filters,
  notice,
  onAdd,
  settling,
}: CardsProps): ReactNode {
  const list = useRef<ListRef<Listing>>(null);
  const columns = useCardColumns();
  const paddingBottom = useBottomInset();
  const today = useToday();
  const now = useLastCutoff(week.items);
  const { items } = week;
  const { sort } = filters;
  // By hand, since the compiler would sort again whenever it matches again.
  const sorted = useMemo(() => sortListings(items, sort, now), [items, sort, now]);
  const favourites = useStored(selectFavourites);
  const matches = matchListings(sorted, filters, favourites, now);

  const view = JSON.stringify([week.weekStart, filters]);
  const { settled, settle, refresh } = settling;
  const { listings, arrived } = useSteadyOrder(
    inCategory(matches, filters.category),
    view + settled,
    now,
  );

  const toTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  useLayoutEffect(toTop, [view]);

  return (
    <TallSlab>
      <List
        ref={list}
        testID="listing-grid"
        data={listings}
        numColumns={columns}
        drawDistance={DRAW_AHEAD}
        renderItem={({ item }) => (
          <ListingCard listing={item} today={today} onOpen={openListing} onAdd={onAdd} />
        )}
        onRefresh={refresh}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <FilterChips matches={matches} />
            {notice && <View style={styles.notice}>{notice}</View>}
          </>
        }
        ListEmptyComponent={<NoMatches filters={filters} other={other} />}
      />
      {arrived > 0 && (
        <Button
          icon="arrow-up"
          label={countOf(arrived, 'new listing')}
          onPress={() => {
            settle();
            toTop();
          }}
          style={styles.arrived}
        />
      )}
    </TallSlab>
  );
});

/** With each card's own margin, this makes the slab's usual padding. */
const GUTTER = SPACE.l - SPACE.m / 2;

const styles = StyleSheet.create({
  header: { marginHorizontal: -GUTTER, paddingTop: SPACE.m, paddingBottom: SPACE.s },
  notice: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  arrived: {
    position: 'absolute',
    bottom: SPACE.xl,
    alignSelf: 'center',
    minHeight: TARGET,
    borderRadius: TARGET / 2,
    boxShadow: SHADOW.high,
  },
});
