import { formatContact } from '@tidecall/domain/contact';
import type { Role, RoleRequest, User } from '@tidecall/domain/schemas/accounts';
import { CODE_MINUTES } from '@tidecall/domain/sign-in-rules';
import type { Letter } from '../notices/letter';
import type { News } from '../notices/notify';

export const ROLE_PHRASES: Record<Role, string> = {
  buyer: 'a buyer',
  harvester: 'a harvester',
  operator: 'an operator',
};

export function codeLetter(contact: string, code: string): Letter {
  return {
    subject: `${code} is your Tidecall code`,
    message: `It works once, within ${CODE_MINUTES} minutes. If you didn't ask for it, you can ignore this.`,
    figure: code,
    // After the #, so that the code reaches no server's log.
    link: { label: 'Sign in', path: `/sign-in#${new URLSearchParams({ contact, code })}` },
  };
}

export function roleRequested(user: User, { role, displayName }: RoleRequest): News {
  return {
    to: 'operators',
    record: { type: 'person', id: user.id },
    subject: `Role request from ${displayName}`,
    message: `${displayName} (${formatContact(user.contact)}) asks to join as ${ROLE_PHRASES[role]}.`,
  };
}
