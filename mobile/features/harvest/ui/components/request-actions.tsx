import { answerBar, catchBar, resendRequestBar } from '@tidecall/domain/harvest-rules';
import { formatQty } from '@tidecall/domain/quantity';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { Fact } from '@/components/fact';
import { FieldNote } from '@/components/field-note';
import { Row } from '@/components/layout';
import { useToday } from '@/hooks/use-clock';
import { useStored } from '@/store/hooks';
import { selectCatchDraft } from '../../catch-drafts-slice';
import { useAnswer } from '../../hooks/use-answer';
import { useRole } from '../../hooks/use-role';
import { DeckButton } from './deck-button';
import { ResendButton } from './resend-button';

export interface RequestProps {
  request: HarvestRequest;
  /** Opens the answer sheet for the request with this id. */
  onAnswer: (id: string) => void;
}

function FirstAnswer({ request, onAnswer }: RequestProps): ReactNode {
  const { send, busy, failure } = useAnswer(request);
  const less = useRole() === 'operator' ? 'They have less' : 'I have less';
  return (
    <>
      {request.failureReason !== null && <Banner tone="bad" message={request.failureReason} />}
      <Row>
        <DeckButton kind="secondary" label={less} onPress={() => onAnswer(request.id)} />
        <DeckButton
          label={`Confirm ${formatQty(request.totalQty, request.unit)}`}
          busy={busy}
          onPress={() => send(request.totalQty)}
        />
      </Row>
      {!resendRequestBar(request) && (
        <Row>
          <ResendButton request={request} kind="secondary" />
        </Row>
      )}
      <FieldNote error={failure} />
    </>
  );
}

/** What can be done next with a request, or why nothing can. */
export function RequestActions({ request, onAnswer }: RequestProps): ReactNode {
  const role = useRole();
  const today = useToday();
  const { id, lotId, lotCode } = request;
  const unsent = useStored((state) => selectCatchDraft(state, id) !== undefined);

  if (lotId && lotCode) {
    return (
      <Fact
        icon="pricetag-outline"
        label="Lot"
        value={lotCode}
        onPress={() => router.navigate(`/catch/${lotId}`)}
      />
    );
  }
  const bar = catchBar(request, role);
  if (bar) return <Banner tone="bad" message={bar} />;
  if (request.answeredQty === null)
    return <FirstAnswer key={id} request={request} onAnswer={onAnswer} />;
  return (
    <>
      {unsent && request.awaiting === 'catch' && (
        <Banner message="Your catch record is not sent yet. Open it and save." />
      )}
      <Row>
        {!answerBar(request, role) && (
          <DeckButton kind="secondary" label="Change answer" onPress={() => onAnswer(id)} />
        )}
        {request.awaiting === 'catch' && (
          <DeckButton
            kind={request.harvestDay <= today ? 'primary' : 'secondary'}
            label="Record catch"
            onPress={() => router.navigate(`/request/${id}/catch`)}
          />
        )}
      </Row>
    </>
  );
}
