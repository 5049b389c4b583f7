import type { Restaurant } from '@tidecall/domain/schemas/restaurants';
import { useState, type ReactNode } from 'react';
import { ChangeSheet } from '@/components/change-sheet';
import { Toggle } from '@/components/toggle';
import { announce } from '@/services/announce';
import { useSwitchOrderingMutation } from '../../restaurant-api';

export function OrderingSwitch({ restaurant }: { restaurant: Restaurant }): ReactNode {
  const { id, name, orderingPaused } = restaurant;
  const [switchOrdering, { isLoading }] = useSwitchOrderingMutation();
  const [asking, setAsking] = useState(false);
  const resume = (): unknown =>
    announce(switchOrdering({ id, to: 'resume' }), `${name} can order again.`);

  return (
    <>
      <Toggle
        label="Can order"
        detail={
          orderingPaused
            ? 'New orders are paused.'
            : 'They order on credit, and pay after delivery.'
        }
        on={!orderingPaused}
        busy={isLoading}
        onChange={(on) => (on ? resume() : setAsking(true))}
      />
      {asking && (
        <ChangeSheet
          title="Pause their ordering?"
          message={`${name} will be told. Orders that are already placed stand.`}
          keepLabel="Not now"
          confirmLabel="Pause"
          change={() => switchOrdering({ id, to: 'pause' })}
          done="Ordering is paused."
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
