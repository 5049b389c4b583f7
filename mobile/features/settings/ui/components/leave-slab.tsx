import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Fact } from '@/components/fact';
import { FieldNote } from '@/components/field-note';
import { Slab } from '@/components/slab';
import { selectCartLines } from '@/features/cart/cart-slice';
import { signOut } from '@/features/session/change-session';
import { useDeleteAccountMutation } from '@/features/session/session-api';
import { toast } from '@/services/toast';
import { useStored, useStoreDispatch } from '@/store/hooks';
import { sessionEnded } from '@/store/session-events';

export function LeaveSlab(): ReactNode {
  const dispatch = useStoreDispatch();
  const hasCart = useStored((state) => selectCartLines(state).length > 0);
  const [asking, setAsking] = useState<'sign-out' | 'delete'>();
  const [deleteAccount, { isLoading, error, reset }] = useDeleteAccountMutation();

  const close = (): void => {
    setAsking(undefined);
    reset();
  };
  const confirmDelete = async (): Promise<void> => {
    if ((await deleteAccount()).error) return;
    dispatch(sessionEnded('deleted'));
    toast.success('Your account has been deleted.');
  };

  return (
    <Slab>
      <Fact icon="log-out-outline" value="Sign out" onPress={() => setAsking('sign-out')} />
      <Fact
        icon="trash-outline"
        value="Delete account"
        colour="bad"
        onPress={() => setAsking('delete')}
      />
      {asking === 'sign-out' && (
        <ConfirmSheet
          title="Sign out?"
          message={`${hasCart ? 'Your cart will be emptied. ' : ''}You will need a new code to sign in again.`}
          kind="primary"
          keepLabel="Stay"
          confirmLabel="Sign out"
          onConfirm={() => signOut(dispatch)}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <ConfirmSheet
          title="Delete your account?"
          message="Your name and contact details are removed for good. Invoices and catch records stay, as business records. Any open order or invoice must be settled first."
          keepLabel="Keep it"
          confirmLabel="Delete"
          busy={isLoading}
          onConfirm={confirmDelete}
          onClose={close}
        >
          <FieldNote error={error?.message} />
        </ConfirmSheet>
      )}
    </Slab>
  );
}
