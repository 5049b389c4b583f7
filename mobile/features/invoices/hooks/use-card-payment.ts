import { useState } from 'react';
import { openCardPage } from '@/services/card-page';
import { toast } from '@/services/toast';
import { api } from '@/store/api';
import { useStoreDispatch } from '@/store/hooks';
import { usePayByCardMutation } from '../invoices-api';

interface Paying {
  pay: () => Promise<void>;
  busy: boolean;
  failure?: string;
}

/** Starts or resumes a card payment. However its page ends, only the server knows what was paid. */
export function useCardPayment(id: string): Paying {
  const dispatch = useStoreDispatch();
  const [payByCard, { error }] = usePayByCardMutation();
  const [busy, setBusy] = useState(false);

  const pay = async (): Promise<void> => {
    setBusy(true);
    const { data: checkout } = await payByCard(id);
    if (checkout) {
      await openCardPage(checkout).catch(() =>
        toast.error("This device couldn't open the card page."),
      );
      dispatch(api.util.invalidateTags(['Invoice']));
    }
    setBusy(false);
  };
  return { pay, busy, failure: error?.message };
}
