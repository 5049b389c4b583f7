import { formatMoney, sumTotals } from '@tidecall/domain/money';
import type { Delivery, Stop } from '@tidecall/domain/schemas/deliveries';
import { router } from 'expo-router';
import { useState } from 'react';
import { tapFeedback } from '@/services/haptics';
import { toast } from '@/services/toast';
import { useStoreDispatch } from '@/store/hooks';
import { fileDeliveries, useRecordDeliveryMutation } from '../deliveries-api';
import type { WeighedOrder } from '../weigh-order';
import { weightsSent } from '../weights-slice';

interface Handover {
  /** Call it only once any weight that is far over has been confirmed. */
  complete: () => Promise<void>;
  busy: boolean;
  failure?: string;
}

function doneWords(made: readonly Delivery[]): string {
  const invoices = made.flatMap(({ invoice }) => invoice ?? []);
  if (invoices.length === 0) return 'Recorded as not delivered.';
  const numbers = invoices.map(({ number }) => number).join(' and ');
  return `Delivered. ${numbers} issued for ${formatMoney(sumTotals(invoices).total)}.`;
}

/** Records a stop's orders one by one. After a failure, those before it stay delivered. */
export function useHandover(stop: Stop, orders: readonly WeighedOrder[]): Handover {
  const dispatch = useStoreDispatch();
  const [recordDelivery, { error }] = useRecordDeliveryMutation();
  const [busy, setBusy] = useState(false);

  const complete = async (): Promise<void> => {
    tapFeedback();
    setBusy(true);
    const made: Delivery[] = [];
    for (const { id: orderId, lines } of orders) {
      const { data } = await recordDelivery({
        orderId,
        lines: lines.map(({ id, deliveredQty }) => ({ lineId: id, deliveredQty })),
        confirmOver: lines.some(({ warning }) => warning),
      });
      if (!data) break;
      made.push(data);
      dispatch(fileDeliveries(stop, made));
      dispatch(weightsSent(lines.map(({ id }) => id)));
    }
    setBusy(false);
    if (made.length < orders.length) return;
    toast.success(doneWords(made));
    router.setParams({ again: undefined });
  };
  return { complete, busy, failure: error?.message };
}
