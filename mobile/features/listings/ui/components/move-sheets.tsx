import { formatQty } from '@tidecall/domain/quantity';
import type { ListingOrders } from '@tidecall/domain/schemas/desk';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { countOf } from '@tidecall/domain/words';
import type { ReactNode } from 'react';
import { ChangeSheet } from '@/components/change-sheet';
import { goBack } from '@/components/screen';
import { isFailure } from '@/services/http';
import { useDeleteDraftMutation, useMoveListingMutation } from '../../listings-api';

export interface MoveProps {
  listing: Listing;
  orders: ListingOrders;
  onClose: () => void;
}

export function whoIsTold({
  harvester,
  harvesterReachable,
  restaurantCount,
}: ListingOrders): string {
  const buyers = restaurantCount > 0 ? countOf(restaurantCount, 'restaurant') : '';
  if (harvesterReachable)
    return `${buyers && `${buyers} and `}${harvester.publicName} will be told.`;
  return `${buyers && `${buyers} will be told. `}We cannot reach ${harvester.publicName}, so tell them yourself.`;
}

export function CloseSheet({ listing, orders, onClose }: MoveProps): ReactNode {
  const [move] = useMoveListingMutation();
  const { id, species, reservedQty, unit, harvesterName } = listing;
  const ordered = `the ${formatQty(reservedQty, unit)} ordered`;
  const request = orders.harvesterReachable
    ? `${harvesterName} will be asked for ${ordered}.`
    : `We cannot reach ${harvesterName}, so ask them yourself for ${ordered}.`;
  const outcome =
    reservedQty > 0
      ? `${request} Those orders can no longer be cancelled.`
      : 'It has no orders, so no request will be sent.';
  return (
    <ChangeSheet
      title={`Close ${species} now?`}
      message={`${outcome} It cannot reopen.`}
      kind="primary"
      keepLabel="Keep open"
      confirmLabel="Close now"
      change={() => move({ id, move: 'close' })}
      done={`${species} is closed.`}
      onClose={onClose}
    />
  );
}

export function WithdrawSheet({ listing, orders, onClose }: MoveProps): ReactNode {
  const [move] = useMoveListingMutation();
  const { id, species, status } = listing;
  const told = status === 'draft' ? 'No one will be told.' : whoIsTold(orders);
  return (
    <ChangeSheet
      title={`Withdraw ${species}?`}
      message={`None of it will be caught, delivered or charged, and it cannot come back. ${told}`}
      keepLabel="Keep it"
      confirmLabel="Withdraw"
      change={() => move({ id, move: 'withdraw' })}
      done={`${species} is withdrawn.`}
      onClose={onClose}
    />
  );
}

export function DeleteSheet(props: MoveProps): ReactNode {
  const [deleteDraft, { error }] = useDeleteDraftMutation();
  // A draft that a cancelled order names can only be withdrawn, as the refusal's toast says.
  if (isFailure(error) && error.code === 'conflict') return <WithdrawSheet {...props} />;
  return (
    <ChangeSheet
      title="Delete this draft?"
      message="It will be gone for good. No one will be told."
      keepLabel="Keep it"
      confirmLabel="Delete"
      change={() => deleteDraft(props.listing)}
      done="Draft deleted."
      onDone={goBack}
      onClose={props.onClose}
    />
  );
}
