import { isEmptyHanded } from '@tidecall/domain/delivery-rules';
import type { Stop } from '@tidecall/domain/schemas/deliveries';
import { formatDay } from '@tidecall/domain/time-words';
import { useState, type ReactNode } from 'react';
import { ActionBar } from '@/components/action-bar';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useToday } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { useHandover } from '../../hooks/use-handover';
import type { WeighedOrder } from '../../weigh-order';

const KEPT = "You're offline. Weights are kept until you have a signal.";

function doubtsAbout(order: WeighedOrder): string[] {
  if (isEmptyHanded(order))
    return [`None of order ${order.number} is delivered, so it gets no invoice.`];
  return order.lines.flatMap(({ warning }) => warning ?? []);
}

/** The usual delivery is one tap. Only one that looks like a slip asks first. */
export function HandoverBar({
  stop,
  orders,
}: {
  stop: Stop;
  orders: readonly WeighedOrder[];
}): ReactNode {
  const online = useOnline();
  const today = useToday();
  const { complete, busy, failure } = useHandover(stop, orders);
  const [asking, setAsking] = useState(false);
  const marked = orders.some(({ lines }) => lines.some(({ problem }) => problem));
  const early = stop.day > today ? `This stop is not due until ${formatDay(stop.day)}.` : undefined;
  const doubts = orders.flatMap(doubtsAbout).concat(early ?? []);
  const billed = orders.every(isEmptyHanded) ? '' : ', and billed for what you entered';
  const note = online ? { hint: early, error: failure } : { hint: KEPT };

  return (
    <ActionBar {...(marked ? { error: 'Fix the marked quantities first.' } : note)}>
      <Button
        fill
        label="Complete delivery"
        disabled={marked || !online}
        busy={busy}
        onPress={doubts.length > 0 ? () => setAsking(true) : complete}
      />
      {asking && (
        <ConfirmSheet
          kind="primary"
          title="Is this right?"
          message={`${stop.restaurant.name} will be told at once${billed}.`}
          keepLabel="Change it"
          confirmLabel="Yes, complete"
          busy={busy}
          onConfirm={() => complete().then(() => setAsking(false))}
          onClose={() => setAsking(false)}
        >
          {doubts.map((doubt, place) => (
            <Banner key={place} message={doubt} />
          ))}
        </ConfirmSheet>
      )}
    </ActionBar>
  );
}
