import { formatContact, isEmail, readPhone } from '@tidecall/domain/contact';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { toast } from '@/services/toast';
import { Fact } from './fact';

/** A phone number or an e-mail address, one tap from a call or a message. */
export function ContactFact({
  contact,
  label,
}: {
  contact: string | null;
  label?: string;
}): ReactNode {
  if (!contact) return null;
  const mail = isEmail(contact);
  const url = mail ? `mailto:${contact}` : `tel:${readPhone(contact) ?? encodeURI(contact)}`;
  return (
    <Fact
      icon={mail ? 'mail-outline' : 'call-outline'}
      label={label ?? (mail ? 'Write' : 'Call')}
      value={formatContact(contact)}
      onPress={() =>
        openURL(url).catch(() =>
          toast.error(`This device has no app for ${mail ? 'e-mail' : 'calls'}.`),
        )
      }
    />
  );
}
