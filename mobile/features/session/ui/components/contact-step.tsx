import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@tidecall/domain/schemas/accounts';
import { emailField } from '@tidecall/domain/schemas/fields';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { FormField } from '@/components/form';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Heading, Text } from '@/components/text';
import { isFailure } from '@/services/http';
import { useSendCodeMutation, useSignInOptionsQuery } from '../../session-api';

const emailOnlySchema = codeRequestSchema.extend({ contact: emailField });

export function ContactStep({
  contact,
  onSent,
}: {
  contact: string;
  onSent: (contact: string) => void;
}): ReactNode {
  const sms = useSignInOptionsQuery().data?.sms;
  const [sendCode, { isLoading, error: lastError }] = useSendCodeMutation();
  const form = useForm({
    defaultValues: { contact },
    resolver: zodResolver(sms ? codeRequestSchema : emailOnlySchema),
  });

  const submit = form.handleSubmit(async (request) => {
    const { error } = await sendCode(request);
    if (error) form.setError('contact', { message: error.message });
    else onSent(request.contact);
  });

  return (
    <>
      <Heading level={1} variant="heading">
        Sign in
      </Heading>
      <Text colour="muted">{`We'll ${sms ? 'send' : 'e-mail'} you a code. New here? The same code starts your account.`}</Text>
      <FormField
        control={form.control}
        name="contact"
        label={sms ? 'E-mail or mobile number' : 'E-mail'}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button
        label={isFailure(lastError) && lastError.status === null ? 'Try again' : 'Send code'}
        busy={isLoading}
        onPress={submit}
      />
      {isFailure(lastError) && lastError.code === 'too_often' && (
        <Button
          kind="secondary"
          label="I have a code"
          onPress={form.handleSubmit((request) => onSent(request.contact))}
        />
      )}
      <Row gap="xs" style={styles.area}>
        <Icon name="location-outline" size={14} colour="muted" />
        <Text variant="caption" colour="muted">
          Delivering in Vancouver and Whistler
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ area: { justifyContent: 'center' } });
