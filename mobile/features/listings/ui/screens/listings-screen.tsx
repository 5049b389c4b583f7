import { weekOf } from '@tidecall/domain/calendar';
import { formatWeek } from '@tidecall/domain/time-words';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Abreast } from '@/components/abreast';
import { Button, IconButton } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { Loaded } from '@/components/loaded';
import { SceneSlab } from '@/components/scene';
import { Screen } from '@/components/screen';
import { SearchBox } from '@/components/search-box';
import { Bone, RowsSkeleton } from '@/components/skeleton';
import { useWeekQuery } from '@/features/availability/availability-api';
import { useDeskQuery } from '@/features/desk/desk-api';
import { FirstDay } from '@/features/desk/ui/components/first-day';
import { Bell } from '@/features/notices/ui/components/bell';
import { useToday } from '@/hooks/use-clock';
import { useDelayedValue } from '@/hooks/use-delayed-value';
import { usePolling, useRefetchOnReturn } from '@/hooks/use-fresh';
import { useWeekParam } from '../../hooks/use-week-param';
import { WeekActions } from '../components/week-actions';
import { WeekRows } from '../components/week-rows';
import { WeekStepper } from '../components/week-stepper';

const SKELETON = <RowsSkeleton slabs={[5]} lead={<Bone width="70%" height={38} />} />;

export function ListingsScreen(): ReactNode {
  const thisWeek = weekOf(useToday());
  const start = useWeekParam() ?? thisWeek;
  const query = useWeekQuery(start, usePolling());
  const desk = useDeskQuery();
  const [search, setSearch] = useState('');
  const delayedSearch = useDelayedValue(search);
  useRefetchOnReturn(query.refetch);

  const { currentData: week, refetch } = query;
  const empty = week?.items.length === 0;
  const over = start < thisWeek;
  const firstStep = empty && desk.data?.firstStep;
  const clearSearch = (): void => setSearch('');
  const add = (): void => router.navigate(`/listings/new?week=${start}`);

  const header = (
    <Abreast least={300} gap="s">
      <WeekStepper week={start} onChoose={(chosen) => router.setParams({ week: chosen })} />
      {!empty && (
        <Row style={styles.searchRow}>
          <SearchBox
            label="Search listings"
            placeholder="Species or harvester"
            text={search}
            onChangeText={setSearch}
          />
        </Row>
      )}
    </Abreast>
  );
  const nothing = firstStep ? (
    <FirstDay next={firstStep} />
  ) : (
    <SceneSlab
      picture="boat"
      title={`No listings for ${formatWeek(start)}`}
      message={over ? 'Nothing was offered that week.' : 'Copy last week, or start afresh.'}
      onRefresh={refetch}
    >
      <Button label="Add a listing" onPress={add} />
    </SceneSlab>
  );
  const rows = week && (
    <WeekRows week={week} search={delayedSearch} onClearSearch={clearSearch} onRefresh={refetch} />
  );

  return (
    <Screen
      title="Listings"
      action={
        <>
          <Bell />
          <IconButton kind="add" icon="add" label="New listing" onPress={add} />
        </>
      }
      header={header}
      updatedAt={week && query.fulfilledTimeStamp}
    >
      <Column fill>
        <Loaded query={query} what="this week's listings" skeleton={SKELETON}>
          {() => (!empty ? rows : desk.isLoading ? SKELETON : nothing)}
        </Loaded>
      </Column>
      {week && !over && !firstStep && <WeekActions week={week} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ searchRow: { flexGrow: 1, alignItems: 'stretch' } });
