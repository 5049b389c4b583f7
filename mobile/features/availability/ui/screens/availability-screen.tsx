import type { Day } from '@tidecall/domain/calendar';
import { isClosed } from '@tidecall/domain/ordering';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { Bell } from '@/features/notices/ui/components/bell';
import { AreaMark } from '@/features/restaurant/ui/components/area-mark';
import { useClock } from '@/hooks/use-clock';
import { useSettling } from '../../hooks/use-settling';
import { useWeeks, type WeekOnOffer } from '../../hooks/use-weeks';
import { CardsSkeleton } from '../components/cards-skeleton';
import { EmptyWeek } from '../components/empty-week';
import { FilterSheet } from '../components/filter-sheet';
import { FiltersProvider } from '../components/filters-provider';
import { ListingGrid } from '../components/listing-grid';
import { QuickAddSheet } from '../components/quick-add-sheet';
import { WeekControls } from '../components/week-controls';

function useIsOpen({ query }: WeekOnOffer): boolean {
  return useClock(
    (now) => query.currentData?.items.some((listing) => !isClosed(listing, now)) ?? false,
  );
}

export function AvailabilityScreen(): ReactNode {
  const { thisWeek, nextWeek, listings, refetch } = useWeeks();
  const settling = useSettling(refetch);
  // By its Monday, so that "next week" is still the one on screen after the week turns over.
  const [chosenWeek, setChosenWeek] = useState<Day>();
  const [filtering, setFiltering] = useState(false);
  const [addingId, setAddingId] = useState<string>();

  const onNext = chosenWeek === nextWeek.start;
  const shown = onNext ? nextWeek : thisWeek;
  const other = onNext ? thisWeek : nextWeek;
  const { start: otherStart } = other;
  const isOpen = useIsOpen(shown);
  const otherIsOpen = useIsOpen(other);
  const seeOther = (): void => setChosenWeek(otherStart);
  const otherItems = other.query.currentData?.items;
  const otherWeek = {
    which: onNext ? 'this' : 'next',
    items: otherItems,
    onSee: seeOther,
  } as const;

  const adding = addingId && listings.find(({ id }) => id === addingId);

  const closedNotice = !isOpen && !onNext && (
    <Banner
      tone="brand"
      icon="calendar-outline"
      message="Ordering has closed for all of this week."
      action={{ label: 'See next week', onPress: seeOther }}
    />
  );

  return (
    <FiltersProvider weekStart={shown.start}>
      <Screen
        title="Availability"
        action={
          <>
            <AreaMark />
            <Bell />
          </>
        }
        updatedAt={shown.query.currentData && shown.query.fulfilledTimeStamp}
        header={
          <WeekControls
            thisWeek={thisWeek}
            nextWeek={nextWeek}
            shown={shown}
            onChooseWeek={setChosenWeek}
            onOpenFilters={() => setFiltering(true)}
          />
        }
      >
        <Loaded query={shown.query} what="the week's list" skeleton={<CardsSkeleton />}>
          {(week) =>
            week.items.length === 0 ? (
              <EmptyWeek
                which={onNext ? 'next' : 'this'}
                otherIsOpen={otherIsOpen}
                onSeeOther={seeOther}
                onRefresh={refetch}
              />
            ) : (
              <ListingGrid
                week={week}
                other={otherWeek}
                notice={closedNotice}
                settling={settling}
                onAdd={setAddingId}
              />
            )
          }
        </Loaded>
        {filtering && (
          <FilterSheet
            listings={shown.query.currentData?.items ?? []}
            onClose={() => setFiltering(false)}
          />
        )}
        {adding && (
          <QuickAddSheet key={adding.id} listing={adding} onClose={() => setAddingId(undefined)} />
        )}
      </Screen>
    </FiltersProvider>
  );
}
