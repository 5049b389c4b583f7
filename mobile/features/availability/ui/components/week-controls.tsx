import type { Day } from '@tidecall/domain/calendar';
import { formatWeek } from '@tidecall/domain/time-words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segments } from '@/components/segments';
import { SPACE } from '@/constants/theme';
import { useWidthOf } from '@/hooks/use-width';
import type { WeekOnOffer } from '../../hooks/use-weeks';
import { SearchRow } from './search-row';

interface Props {
  thisWeek: WeekOnOffer;
  nextWeek: WeekOnOffer;
  shown: WeekOnOffer;
  onChooseWeek: (start: Day) => void;
  onOpenFilters: () => void;
}

export function WeekControls({
  thisWeek,
  nextWeek,
  shown,
  onChooseWeek,
  onOpenFilters,
}: Props): ReactNode {
  const wide = useWidthOf('desktop');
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
        <SearchRow isLoaded={listings !== undefined} onOpenFilters={onOpenFilters} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.s },
  inOneRow: { flexDirection: 'row', gap: SPACE.m },
  weeks: { width: 340 },
});
