import type { Listing } from '@tidecall/domain/schemas/listings';
import { CATEGORIES, CATEGORY_NAMES, type Category } from '@tidecall/domain/species';
import type { ReactNode } from 'react';
import { TextButton } from '@/components/button';
import { Chip, ChipStrip, RemovableChip } from '@/components/chip';
import { activeFilters, NO_FILTERS } from '../../filters';
import { inCategory } from '../../match-listings';
import { useFilters } from './filters-provider';

/** A `category` of null is the "All" chip. */
function CategoryChip({
  category,
  count,
}: {
  category: Category | null;
  count: number;
}): ReactNode {
  const { filters, updateFilters } = useFilters();
  return (
    <Chip
      label={`${category ? CATEGORY_NAMES[category] : 'All'} ${count}`}
      selected={filters.category === category}
      onPress={() => updateFilters({ category })}
    />
  );
}

function ActiveFilterChips(): ReactNode {
  const { filters, updateFilters } = useFilters();
  const active = activeFilters(filters);
  if (active.length === 0) return null;
  return (
    <ChipStrip role="group" label="Active filters">
      {active.length > 1 && (
        <TextButton label="Clear all" onPress={() => updateFilters(NO_FILTERS)} />
      )}
      {active.map(({ name, undo }, index) => (
        <RemovableChip key={index} label={name} onPress={() => updateFilters(undo)} />
      ))}
    </ChipStrip>
  );
}

/** `matches` are the listings that pass every filter except the category. */
export function FilterChips({ matches }: { matches: readonly Listing[] }): ReactNode {
  return (
    <>
      <ChipStrip label="Category">
        <CategoryChip category={null} count={matches.length} />
        {CATEGORIES.map((category) => (
          <CategoryChip
            key={category}
            category={category}
            count={inCategory(matches, category).length}
          />
        ))}
      </ChipStrip>
      <ActiveFilterChips />
    </>
  );
}
