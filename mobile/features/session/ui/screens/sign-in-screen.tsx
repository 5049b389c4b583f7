import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStored } from '@/store/hooks';
import { selectUser } from '../../session-slice';
import { CodeStep } from '../components/code-step';
import { ContactStep } from '../components/contact-step';
import { FrontDoor } from '../components/front-door';

// The mail's link holds the code after a #, which browsers keep from servers and their logs. The
// router has decoded it already.
const MAILED_LINK = /^contact=(.+)&code=(\d+)$/;

export function SignInScreen(): ReactNode {
  const user = useStored(selectUser);
  const { '#': fragment = '' } = useLocalSearchParams<{ '#'?: string }>();
  const [, linkedContact, linkedCode] = MAILED_LINK.exec(fragment) ?? [];
  const [{ contact, sent }, setAsked] = useState({ contact: '', sent: false });

  if (user && (linkedContact ?? user.contact) === user.contact) return <Redirect href="/" />;

  return (
    <FrontDoor>
      {linkedContact ? (
        <CodeStep
          key={fragment}
          contact={linkedContact}
          linkedCode={linkedCode}
          onBack={() => router.replace('/')}
        />
      ) : sent ? (
        <CodeStep contact={contact} onBack={() => setAsked({ contact, sent: false })} />
      ) : (
        <ContactStep contact={contact} onSent={(to) => setAsked({ contact: to, sent: true })} />
      )}
    </FrontDoor>
  );
}
