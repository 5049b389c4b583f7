import type { ListingStatus, Week } from '@tidecall/domain/schemas/listings';
import { matcherFor } from '@tidecall/domain/search';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipStrip } from '@/components/chip';
import { RowList } from '@/components/row-list';
import { SPACE } from '@/constants/theme';
import { searchableText } from '@/features/availability/match-listings';
import { useHarvesters } from '@/features/harvesters/hooks/use-harvesters';
import { useToday } from '@/hooks/use-clock';
import { useWidthOf } from '@/hooks/use-width';
import { STATUS_TAGS } from '../../listing-words';
import { ColumnNames, ListingRow, WideListingRow } from './listing-row';

const STATUSES: ListingStatus[] = ['draft', 'published', 'closed', 'withdrawn'];

interface Props {
  week: Week;
  search: string;
  onClearSearch: () => void;
  onRefresh: () => unknown;
}

/** Those that still need work come first, and within each status the closing soonest. */
export const WeekRows = memo(function WeekRows(props: Props): ReactNode {
  const { week, search, onClearSearch, onRefresh } = props;
  const today = useToday();
  const wide = useWidthOf('desktop');
  const unvetted = new Set(useHarvesters().flatMap(({ id, vetted }) => (vetted ? [] : id)));
  const [chosen, setChosen] = useState<ListingStatus>();

  const found = matcherFor(search);
  const groups = STATUSES.flatMap((status) => {
    const all = week.items.filter((listing) => listing.status === status);
    const matches = search ? all.filter((listing) => found(searchableText(listing))) : all;
    return all.length > 0 ? [{ status, matches }] : [];
  });
  const everything = groups.flatMap(({ matches }) => matches);
  // A chip goes when the week has none of its kind left, as once the drafts are published.
  const shown = groups.find(({ status }) => status === chosen);
  const Row = wide ? WideListingRow : ListingRow;

  const header = (
    <View style={styles.header}>
      <ChipStrip label="Status">
        <Chip
          label={`All ${everything.length}`}
          selected={!shown}
          onPress={() => setChosen(undefined)}
        />
        {groups.map(({ status, matches }) => (
          <Chip
            key={status}
            label={`${STATUS_TAGS[status].label} ${matches.length}`}
            selected={status === chosen}
            onPress={() => setChosen(status)}
          />
        ))}
      </ChipStrip>
      {wide && <ColumnNames />}
    </View>
  );
  return (
    <RowList
      matches={shown?.matches ?? everything}
      view={[week.weekStart, shown?.status, search].join()}
      header={header}
      onShowAll={() => {
        setChosen(undefined);
        onClearSearch();
      }}
      onRefresh={onRefresh}
    >
      {(listing) => (
        <Row listing={listing} vetted={!unvetted.has(listing.harvesterId)} today={today} />
      )}
    </RowList>
  );
});

const styles = StyleSheet.create({ header: { paddingVertical: SPACE.xs } });
