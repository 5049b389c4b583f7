import type { Person } from '@tidecall/domain/schemas/people';
import type { ReactNode } from 'react';
import { ChangeSheet } from '@/components/change-sheet';
import { formatContact } from '@tidecall/domain/contact';
import { selectUser } from '@/features/session/session-slice';
import { useStored } from '@/store/hooks';
import {
  useDeclineRoleMutation,
  useGrantRoleMutation,
  useRemoveRoleMutation,
} from '../../people-api';
import { nameOf } from '../../people-words';

export interface RoleSheetProps {
  person: Person;
  onClose: () => void;
}

export function AppointSheet({ person, onClose }: RoleSheetProps): ReactNode {
  const [grant] = useGrantRoleMutation();
  return (
    <ChangeSheet
      title={`Make ${nameOf(person)} an operator?`}
      message={`Whoever signs in as ${formatContact(person.contact)} will see and change all that you can, roles and invoices included. They will be told.`}
      kind="primary"
      keepLabel="Not now"
      confirmLabel="Grant role"
      change={() => grant({ id: person.id, role: 'operator' })}
      done={`${nameOf(person)} is now an operator.`}
      onClose={onClose}
    />
  );
}

export function DeclineSheet({ person, onClose }: RoleSheetProps): ReactNode {
  const [decline] = useDeclineRoleMutation();
  return (
    <ChangeSheet
      title="Decline this request?"
      message={`${nameOf(person)} will be told, and can ask again.`}
      keepLabel="Not now"
      confirmLabel="Decline"
      change={() => decline(person.id)}
      done="Request declined."
      onClose={onClose}
    />
  );
}

function lossOf({ role, harvesterName }: Person): string {
  return role === 'harvester'
    ? `They will be told. ${harvesterName} keeps its listings, but needs a new e-mail address to get its requests.`
    : 'They will be told, and lose these screens at once.';
}

export function RemoveSheet({ person, onClose }: RoleSheetProps): ReactNode {
  const [remove] = useRemoveRoleMutation();
  const own = useStored(selectUser)?.id === person.id;
  return (
    <ChangeSheet
      title={own ? 'Give up your role?' : `Take the role from ${nameOf(person)}?`}
      message={
        own
          ? 'You will lose these screens at once. Only another operator can let you back in.'
          : lossOf(person)
      }
      keepLabel="Keep role"
      confirmLabel="Remove role"
      change={() => remove({ id: person.id, own })}
      done="Role removed."
      onClose={onClose}
    />
  );
}
