import type { Order } from '@tidecall/domain/schemas/orders';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { useOnline } from '@/hooks/use-online';
import { announce } from '@/services/announce';
import { useUndoDeliveryMutation } from '../../deliveries-api';

export function UndoDeliveryButton({ order }: { order: Order }): ReactNode {
  const [undo, { isLoading }] = useUndoDeliveryMutation();
  return (
    <Button
      kind="secondary"
      label="Put it back on the round"
      busy={isLoading}
      disabled={!useOnline()}
      onPress={() => announce(undo(order.id), `Order ${order.number} is still to deliver.`)}
    />
  );
}
