import type { Week } from '@tidecall/domain/schemas/listings';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Scene } from '@/components/scene';
import { useLastCutoff } from '@/hooks/use-clock';
import { useStored } from '@/store/hooks';
import { selectFavourites } from '../../favourites-slice';
import { NO_FILTERS, type Filters } from '../../filters';
import { inCategory, matchListings } from '../../match-listings';
import { useFilters } from './filters-provider';

export interface OtherWeek {
  which: 'this' | 'next';
  items?: Week['items'];
  onSee: () => void;
}

interface Props {
  filters: Filters;
  other: OtherWeek;
}

export function NoMatches({ filters, other }: Props): ReactNode {
  const { updateFilters } = useFilters();
  const { which, items = [], onSee } = other;
  const matches = matchListings(items, filters, useStored(selectFavourites), useLastCutoff(items));
  const count = inCategory(matches, filters.category).length;
  return (
    <Scene picture="net" title="Nothing matches" message="Try another word, or fewer filters.">
      {count > 0 && <Button label={`See ${count} ${which} week`} onPress={onSee} />}
      <Button
        kind={count > 0 ? 'secondary' : 'primary'}
        label="Clear filters"
        onPress={() => updateFilters(NO_FILTERS)}
      />
    </Scene>
  );
}
