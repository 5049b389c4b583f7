import type { Day } from '@tidecall/domain/calendar';
import { formatWeek } from '@tidecall/domain/time-words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/badge';
import { IconButton } from '@/components/button';
import { Row } from '@/components/layout';
import { SearchBox } from '@/components/search-box';
import { Segments } from '@/components/segments';
import { SPACE } from '@/constants/theme';
import { useWidthOf } from '@/hooks/use-width';
import { activeFilters, type Filters } from '../../filters';
import type { WeekOnOffer } from '../../hooks/use-weeks';

interface Props {
  thisWeek: WeekOnOffer;
  nextWeek: WeekOnOffer;
  shown: WeekOnOffer;
  onChooseWeek: (start: Day) => void;
  filters: Filters;
  onSearch: (search: string) => void;
  onOpenFilters: () => void;
}

export function WeekControls({
  thisWeek,
  nextWeek,
  shown,
  onChooseWeek,
  filters,
  onSearch,
  onOpenFilters,
}: Props): ReactNode {
  const wide = useWidthOf('desktop');
  const roomy = useWidthOf('phone');
  const active = activeFilters(filters).length;
  const listings = shown.query.currentData?.items;
  const segments = [thisWeek, nextWeek].map((week) => ({
    value: week.start,
    name: week === thisWeek ? 'This week' : 'Next week',
    count: week.query.currentData?.items.length,
    detail: formatWeek(week.start),
  }));

  return (
    <View style={[styles.controls, wide && styles.inOneRow]}>
      <View style={wide && styles.weeks}>
        <Segments label="Week" segments={segments} chosen={shown.start} onChoose={onChooseWeek} />
      </View>
      {listings?.length !== 0 && (
        <Row fill={wide}>
          <SearchBox
            label="Search availability"
            placeholder={roomy ? 'Species, harvester or region' : 'Species or harvester'}
            text={filters.search}
            onChangeText={onSearch}
          />
          <View>
            <IconButton
              kind="well"
              icon="options-outline"
              label={active ? `Filter and sort, ${active} on` : 'Filter and sort'}
              disabled={!listings}
              onPress={onOpenFilters}
              style={styles.filterButton}
            />
            <Badge count={active} style={styles.badge} />
          </View>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.s },
  inOneRow: { flexDirection: 'row', gap: SPACE.m },
  weeks: { width: 340 },
  filterButton: { minWidth: 46, minHeight: 46 },
  badge: { position: 'absolute', top: -4, right: -4 },
});
