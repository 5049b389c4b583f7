import { SECOND } from '@tidecall/domain/calendar';
import { CODE_LENGTH, formatContact, isEmail, RESEND_SECONDS } from '@tidecall/domain/contact';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { Button, TextButton } from '@/components/button';
import { FieldNote } from '@/components/field-note';
import { Row } from '@/components/layout';
import { Heading, Text } from '@/components/text';
import { useClock } from '@/hooks/use-clock';
import { serverNow } from '@/services/clock';
import { toast } from '@/services/toast';
import { useStored, useStoreDispatch } from '@/store/hooks';
import { startSession } from '../../change-session';
import { useSendCodeMutation, useSignInMutation } from '../../session-api';
import { selectUser } from '../../session-slice';
import { CodeBoxes } from './code-boxes';

function ResendButton({ contact, onSent }: { contact: string; onSent: () => void }): ReactNode {
  const [sendCode, { isLoading }] = useSendCodeMutation();
  const [sentAt, setSentAt] = useState(serverNow);
  const wait = useClock((now) =>
    Math.min(RESEND_SECONDS, Math.max(0, Math.ceil(RESEND_SECONDS - (now - sentAt) / SECOND))),
  );

  const resend = async (): Promise<void> => {
    if ((await sendCode({ contact })).error) return;
    setSentAt(serverNow());
    toast.success('A new code is on its way.');
    onSent();
  };
  return (
    <TextButton
      label={wait ? `Send again in ${wait}s` : 'Send a new code'}
      disabled={wait > 0 || isLoading}
      onPress={resend}
    />
  );
}

interface Props {
  contact: string;
  /** From the link in the mail. */
  linkedCode?: string;
  onBack: () => void;
}

export function CodeStep({ contact, linkedCode, onBack }: Props): ReactNode {
  const dispatch = useStoreDispatch();
  const someoneElse = useStored(selectUser);
  const [code, setCode] = useState(linkedCode ?? '');
  const [signIn, { isLoading, error, reset }] = useSignInMutation();

  const submit = async (entered: string): Promise<void> => {
    const { data: session } = await signIn({ contact, code: entered });
    if (session) await startSession(dispatch, session);
  };
  const enter = (entered: string): void => {
    if (isLoading || entered === code) return;
    setCode(entered);
    if (entered.length === CODE_LENGTH) void submit(entered);
    else reset();
  };

  // A link alone never takes anyone out of the account that they are in.
  const unused = useRef(someoneElse ? undefined : linkedCode);
  useEffect(() => {
    if (unused.current) void submit(unused.current);
    unused.current = undefined;
  });

  return (
    <>
      <Heading level={1} variant="heading">
        Enter your code
      </Heading>
      <Text colour="muted">
        We sent it to <Text variant="strong">{formatContact(contact)}</Text>. It works for 10
        minutes.
      </Text>
      {someoneElse && (
        <Banner
          tone="brand"
          icon="person-outline"
          message={`This signs ${formatContact(someoneElse.contact)} out.`}
        />
      )}
      <CodeBoxes code={code} invalid={Boolean(error)} onChange={enter} />
      <FieldNote error={error?.message} />
      <Button
        label="Sign in"
        busy={isLoading}
        disabled={code.length < CODE_LENGTH}
        onPress={() => submit(code)}
      />
      <Row spread>
        <TextButton
          label={someoneElse ? 'Cancel' : `Change ${isEmail(contact) ? 'e-mail' : 'number'}`}
          onPress={onBack}
        />
        <ResendButton contact={contact} onSent={() => enter('')} />
      </Row>
    </>
  );
}
