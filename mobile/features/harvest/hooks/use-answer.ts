import { formatQty } from '@tidecall/domain/quantity';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import { countOf } from '@tidecall/domain/words';
import { useMarkReadMutation } from '@/features/notices/notices-api';
import { tapFeedback } from '@/services/haptics';
import { isFailure } from '@/services/http';
import { toast } from '@/services/toast';
import { useAnswerRequestMutation } from '../harvest-api';

const IN_DOUBT = "We didn't hear back, so your answer may not have arrived. Send it again.";

interface Answering {
  /** Says whether the answer got through. */
  send: (confirmedQty: number) => Promise<boolean>;
  busy: boolean;
  failure?: string;
}

export function useAnswer({ id, unit, species, restaurantCount }: HarvestRequest): Answering {
  const [answerRequest, { isLoading, error }] = useAnswerRequestMutation();
  const [markRead] = useMarkReadMutation();

  const send = async (confirmedQty: number): Promise<boolean> => {
    tapFeedback();
    if (!(await answerRequest({ id, confirmedQty })).data) return false;
    const told = countOf(restaurantCount, 'restaurant');
    toast.success(`${species}: ${formatQty(confirmedQty, unit)} confirmed for ${told}.`);
    void markRead({ record: { type: 'request', id } });
    return true;
  };
  const failure = isFailure(error) && error.status === null ? IN_DOUBT : error?.message;
  return { send, busy: isLoading, failure };
}
