import { zodResolver } from '@hookform/resolvers/zod';
import { roleRequestSchema } from '@tidecall/domain/schemas/accounts';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { FormField, showAtField } from '@/components/form';
import { Screen } from '@/components/screen';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { Heading } from '@/components/text';
import { AccountButton } from '@/features/settings/ui/components/account-button';
import { useStored } from '@/store/hooks';
import { useRequestRoleMutation } from '../../session-api';
import { selectUser } from '../../session-slice';
import { RoleOptions } from '../components/role-options';

export function WelcomeScreen(): ReactNode {
  const user = useStored(selectUser);
  const [requestRole, { isLoading, data: answered }] = useRequestRoleMutation();
  const form = useForm({
    resolver: zodResolver(roleRequestSchema),
    defaultValues: {
      displayName: user?.displayName ?? '',
      role: user?.requestedRole ?? ('buyer' as const),
    },
  });
  const { field: role } = useController({ control: form.control, name: 'role' });
  const submit = form.handleSubmit(async (request) =>
    showAtField(form, (await requestRole(request)).error),
  );

  const settled = user?.displayName && !user.declinedRole;
  if (answered && settled && answered.requestedRole === user.requestedRole)
    return <Redirect href="/" />;

  return (
    <Screen title="Welcome aboard" action={<AccountButton />}>
      <Slabs>
        <Slab>
          <Heading>What should we call you?</Heading>
          <FormField
            control={form.control}
            name="displayName"
            label="Your name"
            autoComplete="name"
            autoCapitalize="words"
            enterKeyHint="done"
          />
        </Slab>
        <Slab>
          <Heading>What brings you here?</Heading>
          <RoleOptions chosen={role.value} onChoose={role.onChange} />
        </Slab>
      </Slabs>
      <ActionBar>
        <Button fill label="Continue" busy={isLoading} onPress={submit} />
      </ActionBar>
    </Screen>
  );
}
