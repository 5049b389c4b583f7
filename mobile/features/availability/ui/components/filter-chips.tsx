import type { Listing } from '@tidecall/domain/schemas/listings';
import { CATEGORIES, CATEGORY_NAMES } from '@tidecall/domain/species';
import { createContext, useContext, type ReactNode } from 'react';
import { TextButton } from '@/components/button';
import { Chip, ChipStrip, RemovableChip } from '@/components/chip';
import { activeFilters, NO_FILTERS, type Filters } from '../../filters';

/** Reaches the chips inside the list without redrawing the list. */
export const ChosenFilters = createContext(NO_FILTERS);

interface Props {
  /** What the other filters leave, in every category. */
  matches: readonly Listing[];
  onChange: (change: Partial<Filters>) => void;
}

export function FilterChips({ matches, onChange }: Props): ReactNode {
  const filters = useContext(ChosenFilters);
  const active = activeFilters(filters);
  return (
    <>
      <ChipStrip label="Category">
        <Chip
          label={`All ${matches.length}`}
          selected={filters.category === null}
          onPress={() => onChange({ category: null })}
        />
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={`${CATEGORY_NAMES[category]} ${matches.filter((each) => each.category === category).length}`}
            selected={filters.category === category}
            onPress={() => onChange({ category })}
          />
        ))}
      </ChipStrip>
      {active.length > 0 && (
        <ChipStrip role="group" label="Active filters">
          {active.length > 1 && (
            <TextButton label="Clear all" onPress={() => onChange(NO_FILTERS)} />
          )}
          {active.map(({ name, undo }, index) => (
            <RemovableChip key={index} label={name} onPress={() => onChange(undo)} />
          ))}
        </ChipStrip>
      )}
    </>
  );
}
