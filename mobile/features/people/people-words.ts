import { formatContact } from '@tidecall/domain/contact';
import type { Person } from '@tidecall/domain/schemas/people';

export function nameOf({ displayName, contact }: Person): string {
  return displayName ?? formatContact(contact);
}
