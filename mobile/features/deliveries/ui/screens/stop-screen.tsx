import { deliveryState } from '@tidecall/domain/delivery-rules';
import type { Stop } from '@tidecall/domain/schemas/deliveries';
import { WINDOW_WORDS } from '@tidecall/domain/service-area';
import { formatNearDay } from '@tidecall/domain/time-words';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { Slabs } from '@/components/slabs';
import { Tag } from '@/components/tag';
import { useMarketQuery } from '@/features/session/session-api';
import { useToday } from '@/hooks/use-clock';
import { useWidthOf } from '@/hooks/use-width';
import { useStored } from '@/store/hooks';
import { useLinkedDay } from '../../hooks/use-linked-day';
import { useStop } from '../../hooks/use-stop';
import { weighOrder } from '../../weigh-order';
import { selectTypedWeights } from '../../weights-slice';
import { DoorSlab } from '../components/door-slab';
import { HandoverBar } from '../components/handover-bar';
import { RestingSlab } from '../components/resting-slab';
import { WeighingSlabs } from '../components/weighing-slabs';

interface Props {
  stop: Stop;
  /** An order whose delivery is being entered once more. */
  again?: string;
  onRefresh: () => unknown;
}

function StopDetails({ stop, again, onRefresh }: Props): ReactNode {
  const wide = useWidthOf('desktop');
  const today = useToday();
  const gstPercent = useMarketQuery().data?.gstPercent;
  const typed = useStored(selectTypedWeights);
  const weighing = stop.orders
    .filter((order) => ['ready', order.id === again && 'uninvoiced'].includes(deliveryState(order)))
    .map((order) => weighOrder(order, typed));
  const door = <DoorSlab restaurant={stop.restaurant} when={formatNearDay(stop.day, today)} />;

  return (
    <>
      <Slabs aside={wide && door} onRefresh={onRefresh}>
        {!wide && door}
        {stop.orders.map((order) => {
          const weighed = weighing.find(({ id }) => id === order.id);
          const invoice = stop.invoices.find(({ id }) => id === order.invoiceId);
          return weighed ? (
            <WeighingSlabs key={order.id} order={weighed} gstPercent={gstPercent} />
          ) : (
            <RestingSlab key={order.id} order={order} invoice={invoice} />
          );
        })}
      </Slabs>
      {weighing.length > 0 ? (
        <HandoverBar stop={stop} orders={weighing} />
      ) : (
        <ActionBar>
          <Button
            fill
            kind="secondary"
            label="Back to deliveries"
            onPress={() =>
              router.dismissTo({
                pathname: '/deliveries',
                params: stop.day > today ? { day: stop.day } : {},
              })
            }
          />
        </ActionBar>
      )}
    </>
  );
}

export function StopScreen(): ReactNode {
  const { id, again } = useLocalSearchParams<{ id: string; again?: string }>();
  const query = useStop({ day: useLinkedDay(), restaurantId: id });
  const restaurant = query.currentData?.restaurant;
  return (
    <Screen
      back="/deliveries"
      title={restaurant?.name ?? 'Delivery'}
      action={
        restaurant && <Tag tone="brand" label={WINDOW_WORDS[restaurant.deliveryWindow].name} />
      }
      updatedAt={query.fulfilledTimeStamp}
    >
      <Loaded query={query} what="this delivery" skeleton={<RowsSkeleton slabs={[1, 2, 1]} />}>
        {(stop) => <StopDetails stop={stop} again={again} onRefresh={query.refetch} />}
      </Loaded>
    </Screen>
  );
}
