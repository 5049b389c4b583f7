import type { Listing } from '@tidecall/domain/schemas/listings';
import { formatDay } from '@tidecall/domain/time-words';
import { countOf } from '@tidecall/domain/words';
import { useState, type ReactNode } from 'react';
import { Button, TextButton } from '@/components/button';
import { Choices } from '@/components/choices';
import { Sheet } from '@/components/sheet';
import { useLastCutoff } from '@/hooks/use-clock';
import { useStored } from '@/store/hooks';
import { selectFavourites } from '../../favourites-slice';
import {
  NARROWING_NAMES,
  NARROWINGS,
  SHEET_DEFAULTS,
  SORT_NAMES,
  SORTS,
  toggled,
  type Filters,
} from '../../filters';
import { inCategory, matchListings, optionsAmong } from '../../match-listings';
import { useFilters } from './filters-provider';

const FACETS = [
  { label: 'Harvest day', filter: 'days', field: 'harvestDay', nameOf: formatDay },
  { label: 'Method', filter: 'methods', field: 'harvestMethod', nameOf: undefined },
  { label: 'Region', filter: 'regions', field: 'region', nameOf: undefined },
] as const;

interface Props {
  listings: readonly Listing[];
  onClose: () => void;
}

/** Applies its draft however it is closed. */
export function FilterSheet({ listings, onClose }: Props): ReactNode {
  const { filters, updateFilters } = useFilters();
  const [draft, setDraft] = useState(filters);
  const change = (part: Partial<Filters>): void => setDraft({ ...draft, ...part });
  const matches = matchListings(
    listings,
    draft,
    useStored(selectFavourites),
    useLastCutoff(listings),
  );
  const count = inCategory(matches, draft.category).length;

  const applyAndClose = (): void => {
    updateFilters(draft);
    onClose();
  };

  return (
    <Sheet
      title="Filter and sort"
      action={<TextButton label="Reset" onPress={() => change(SHEET_DEFAULTS)} />}
      footer={
        <Button
          fill
          label={count === 0 ? 'No listings match' : `Show ${countOf(count, 'listing')}`}
          onPress={applyAndClose}
        />
      }
      onClose={applyAndClose}
    >
      <Choices
        label="Sort by"
        options={SORTS}
        nameOf={(sort) => SORT_NAMES[sort]}
        chosen={draft.sort}
        onChoose={(sort) => change({ sort })}
      />
      <Choices
        label="Show only"
        options={NARROWINGS}
        nameOf={(option) => NARROWING_NAMES[option]}
        chosen={draft.only}
        onChoose={(option) => change({ only: toggled(draft.only, option) })}
      />
      {FACETS.map(({ label, filter, field, nameOf }) => (
        <Choices
          key={filter}
          label={label}
          options={optionsAmong(
            listings.map((listing) => listing[field]),
            filters[filter],
          )}
          nameOf={nameOf}
          chosen={draft[filter]}
          onChoose={(option) => change({ [filter]: toggled(draft[filter], option) })}
        />
      ))}
    </Sheet>
  );
}
