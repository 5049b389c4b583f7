import { catchBar } from '@tidecall/domain/harvest-rules';
import type { CatchDetails, TypedCatch } from '@tidecall/domain/schemas/catch-form';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Loaded } from '@/components/loaded';
import { SceneSlab } from '@/components/scene';
import { goBack, Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { useOnline } from '@/hooks/use-online';
import { serverNow } from '@/services/clock';
import { toast } from '@/services/toast';
import { useStored, useStoreDispatch } from '@/store/hooks';
import { catchSaved, catchTyped, selectCatchDraft } from '../../catch-drafts-slice';
import { useCorrectLotMutation, useRecordCatchMutation } from '../../harvest-api';
import { useRequest } from '../../hooks/use-records';
import { useRole } from '../../hooks/use-role';
import { expectedCatch } from '../../typed-catch';
import { CatchForm } from '../components/catch-form';
import { CatchHeader } from '../components/catch-header';

const KEPT = "You're offline. This record is kept on your device. Save it when you have a signal.";

function NewCatch({ request }: { request: HarvestRequest }): ReactNode {
  const { id, listingId, lotId, lotCode } = request;
  const dispatch = useStoreDispatch();
  const online = useOnline();
  const bar = catchBar(request, useRole());
  const draft = useStored((state) => selectCatchDraft(state, id));
  const [start] = useState(() => draft ?? expectedCatch(request, serverNow()));
  const [recordCatch, { data: recorded }] = useRecordCatchMutation();
  const [correctLot] = useCorrectLotMutation();

  const keep = (typed: TypedCatch): void => void dispatch(catchTyped({ requestId: id, typed }));
  const save = async (details: CatchDetails): Promise<{ error?: { message?: string } }> => {
    keep(draft ?? start);
    // A save whose answer was lost has made the lot already, and there may be typing since.
    const result = await (lotId
      ? correctLot({ ...details, id: lotId })
      : recordCatch({ ...details, listingId }));
    if (result.data) {
      toast.success('Catch saved.');
      dispatch(catchSaved(id));
    }
    return result;
  };

  const finishedId = recorded?.id ?? (draft ? null : lotId);
  if (finishedId) return <Redirect href={`/catch/${finishedId}`} />;
  if (bar && !lotId) {
    return (
      <SceneSlab picture="buoy" title="No catch to record" message={bar}>
        <Button label="Go back" onPress={goBack} />
      </SceneSlab>
    );
  }
  const arrived = lotCode
    ? `We have this catch as lot ${lotCode}. Saving updates that lot.`
    : undefined;
  return (
    <CatchForm
      request={request}
      start={start}
      saveLabel="Save catch"
      hint={online ? arrived : KEPT}
      onChange={keep}
      onSave={save}
    />
  );
}

export function CatchRecordScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRequest(id);
  return (
    <Screen
      back
      title="Catch record"
      header={query.currentData && <CatchHeader request={query.currentData} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <Loaded query={query} what="this request" skeleton={<RowsSkeleton slabs={[1, 4]} />}>
        {(request) => <NewCatch key={request.id} request={request} />}
      </Loaded>
    </Screen>
  );
}
