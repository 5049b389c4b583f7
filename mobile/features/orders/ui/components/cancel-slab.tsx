import { cancelBar } from '@tidecall/domain/order-states';
import type { Order } from '@tidecall/domain/schemas/orders';
import { formatCutoff, formatDay } from '@tidecall/domain/time-words';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Countdown } from '@/components/countdown';
import { Row } from '@/components/layout';
import { Slab } from '@/components/slab';
import { Heading, Text } from '@/components/text';
import { useClock, useToday } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { toast } from '@/services/toast';
import { useCancelOrderMutation } from '../../orders-api';

export function CancelSlab({ order }: { order: Order }): ReactNode {
  const today = useToday();
  const online = useOnline();
  const barred = useClock((now) => cancelBar(order, now) !== undefined);
  const [cancelOrder, { isLoading }] = useCancelOrderMutation();
  const [asking, setAsking] = useState(false);
  if (barred) return null;

  const cancel = async (): Promise<void> => {
    if ((await cancelOrder(order.id)).data) toast.success('Order cancelled.');
    setAsking(false);
  };

  return (
    <Slab>
      <Row spread>
        <Heading>Plans changed?</Heading>
        <Countdown cutoffAt={order.cutoffAt} />
      </Row>
      <Text colour="muted">
        {`You can cancel until ${formatCutoff(Date.parse(order.cutoffAt), today)}, when this order goes to the boat.`}
        {!online && ' Reconnect to cancel.'}
      </Text>
      <Button
        kind="caution"
        label="Cancel order"
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={`Cancel order ${order.number}?`}
          message={`Nothing on it will be caught or delivered on ${formatDay(order.deliveryDate)}, and it loses its place in the queue.`}
          keepLabel="Keep order"
          confirmLabel="Cancel order"
          busy={isLoading}
          onConfirm={cancel}
          onClose={() => setAsking(false)}
        />
      )}
    </Slab>
  );
}
