import { weekOf, type Day } from '@tidecall/domain/calendar';
import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { NO_FILTERS, type Filters } from '../../filters';

interface FiltersState {
  filters: Filters;
  updateFilters: (change: Partial<Filters>) => void;
}

const FiltersContext = createContext<FiltersState | null>(null);

interface Props {
  /** The Monday of the week on screen. Harvest days that were selected in another week do not apply. */
  weekStart: Day;
  children: ReactNode;
}

/** Holds the filters below the screen, so that a tap or keystroke re-renders only their consumers. */
export function FiltersProvider({ weekStart, children }: Props): ReactNode {
  const [selected, setSelected] = useState(NO_FILTERS);
  const updateFilters = useCallback(
    (change: Partial<Filters>) => setSelected((previous) => ({ ...previous, ...change })),
    [],
  );
  const filters = { ...selected, days: selected.days.filter((day) => weekOf(day) === weekStart) };
  return <FiltersContext value={{ filters, updateFilters }}>{children}</FiltersContext>;
}

export function useFilters(): FiltersState {
  const state = useContext(FiltersContext);
  if (!state) throw new Error('useFilters() was called outside a FiltersProvider.');
  return state;
}
