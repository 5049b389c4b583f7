import type { CatchDetails } from '@tidecall/domain/schemas/catch-form';
import type { HarvestRequest, Lot } from '@tidecall/domain/schemas/harvest';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { LeaveGuard } from '@/components/leave-guard';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { useToday } from '@/hooks/use-clock';
import { toast } from '@/services/toast';
import { useCorrectLotMutation } from '../../harvest-api';
import { useLot, useRequest } from '../../hooks/use-records';
import { recordedCatch } from '../../typed-catch';
import { CatchForm } from '../components/catch-form';
import { CatchHeader } from '../components/catch-header';

function Correction({ lot, request }: { lot: Lot; request: HarvestRequest }): ReactNode {
  const start = recordedCatch(lot, useToday());
  const [dirty, setDirty] = useState(false);
  const [correctLot, { isSuccess }] = useCorrectLotMutation();

  const save = async (details: CatchDetails): Promise<{ error?: { message?: string } }> => {
    const result = await correctLot({ ...details, id: lot.id });
    if (result.data) toast.success('Correction saved.');
    return result;
  };

  return (
    <>
      <CatchForm
        request={request}
        start={start}
        saveLabel="Save correction"
        onChange={(typed) => setDirty(!shallowEqual(typed, start))}
        onSave={save}
      />
      <LeaveGuard dirty={dirty} saved={isSuccess} />
    </>
  );
}

export function CorrectCatchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lotQuery = useLot(id);
  const requestQuery = useRequest(lotQuery.currentData?.requestId);
  const loading = { what: 'this catch', skeleton: <RowsSkeleton slabs={[1, 4]} /> };
  return (
    <Screen
      back
      title="Correct catch"
      header={requestQuery.currentData && <CatchHeader request={requestQuery.currentData} />}
      updatedAt={lotQuery.fulfilledTimeStamp}
    >
      <Loaded query={lotQuery} {...loading}>
        {(lot) => (
          <Loaded query={requestQuery} {...loading}>
            {(request) => <Correction key={lot.id} lot={lot} request={request} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
