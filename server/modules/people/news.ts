import type { Role } from '@tidecall/domain/schemas/accounts';
import { ROLE_PHRASES } from '../accounts/news';
import type { News } from '../notices/notify';

export function roleGranted(userId: string, role: Role): News {
  return {
    to: { userId },
    record: null,
    subject: 'Welcome to Tidecall',
    message: `The market has approved your request. You can now use Tidecall as ${ROLE_PHRASES[role]}.`,
  };
}

export function roleDeclined(userId: string, role: Role): News {
  return {
    to: { userId },
    record: null,
    subject: 'Your request was declined',
    message: `The market has declined your request to join as ${ROLE_PHRASES[role]}. Contact us if you think that is a mistake.`,
  };
}

export function roleRemoved(userId: string, role: Role): News {
  return {
    to: { userId },
    record: null,
    subject: 'Your role has changed',
    message: `You are no longer ${ROLE_PHRASES[role]} on Tidecall.`,
  };
}
