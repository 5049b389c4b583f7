import { countOf } from '@tidecall/domain/words';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActionBar } from '@/components/action-bar';
import { Banner } from '@/components/banner';
import { Button, TextButton } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { SceneSlab } from '@/components/scene';
import { Screen } from '@/components/screen';
import { Slabs } from '@/components/slabs';
import { Estimate } from '@/features/orders/ui/components/estimate';
import { useOwnRestaurant } from '@/features/restaurant/hooks/use-own-restaurant';
import { DeliverTo } from '@/features/restaurant/ui/components/deliver-to';
import { useStoreDispatch } from '@/store/hooks';
import { linesRemoved } from '../../cart-slice';
import { useCheckout } from '../../hooks/use-checkout';
import { useReviewedCart } from '../../hooks/use-reviewed-cart';
import { splitByDelivery } from '../../review-cart';
import { DeliverySlab } from '../components/delivery-slab';

export function CartScreen(): ReactNode {
  const dispatch = useStoreDispatch();
  const { lines, updatedAt, refetch } = useReviewedCart();
  const checkout = useCheckout(lines);
  const restaurant = useOwnRestaurant().currentData;
  const [clearing, setClearing] = useState(false);
  const deliveries = splitByDelivery(lines);

  const clear = (): void => {
    dispatch(linesRemoved(lines.map(({ listing }) => listing.id)));
    setClearing(false);
  };

  if (lines.length === 0) {
    return (
      <Screen title="Cart" updatedAt={updatedAt}>
        <SceneSlab
          picture="basket"
          title="Your cart is empty"
          message="Pick from this week's list, and the boats will catch just that."
        >
          <Button label="See what's available" onPress={() => router.navigate('/availability')} />
        </SceneSlab>
      </Screen>
    );
  }

  const standing = checkout.inDoubt
    ? 'Your order may have gone through all the same, so look in Orders.'
    : 'Orders that you have placed stay as they are.';
  const notices = (
    <>
      {checkout.inDoubt && (
        <Banner message="We didn't hear back, so your order may have gone through. Place it again to be sure: it won't be doubled." />
      )}
      {deliveries.length > 1 && (
        <Banner
          tone="brand"
          icon="calendar-outline"
          message={`${deliveries.length} orders, one for each delivery day.`}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Cart"
      action={<TextButton label="Clear" onPress={() => setClearing(true)} />}
      header={notices}
      updatedAt={updatedAt}
    >
      <Slabs
        onRefresh={refetch}
        aside={
          <>
            <DeliverTo restaurant={restaurant} onPress={() => router.navigate('/restaurant')} />
            <Estimate
              orders={deliveries.map((delivery) => delivery.lines.map(({ amount }) => amount))}
            />
          </>
        }
      >
        {deliveries.map((delivery) => (
          <DeliverySlab key={delivery.day} delivery={delivery} refusalOf={checkout.refusalOf} />
        ))}
      </Slabs>
      <ActionBar hint={checkout.blocked}>
        <Button
          fill
          label="Place order"
          busy={checkout.busy}
          disabled={Boolean(checkout.blocked)}
          onPress={checkout.place}
        />
      </ActionBar>
      {clearing && (
        <ConfirmSheet
          title="Clear your cart?"
          message={`${countOf(lines.length, 'item')} will be taken out. ${standing}`}
          keepLabel="Keep it"
          confirmLabel="Clear cart"
          onConfirm={clear}
          onClose={() => setClearing(false)}
        />
      )}
    </Screen>
  );
}
