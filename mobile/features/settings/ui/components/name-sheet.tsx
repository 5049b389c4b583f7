import { zodResolver } from '@hookform/resolvers/zod';
import { personNameSchema } from '@tidecall/domain/schemas/accounts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/button';
import { FormField, showAtField } from '@/components/form';
import { Sheet } from '@/components/sheet';
import { useChangeProfileMutation } from '@/features/session/session-api';
import { toast } from '@/services/toast';

export function NameSheet({
  displayName,
  onClose,
}: {
  displayName: string;
  onClose: () => void;
}): ReactNode {
  const [changeProfile, { isLoading }] = useChangeProfileMutation();
  const form = useForm({ resolver: zodResolver(personNameSchema), defaultValues: { displayName } });

  const submit = form.handleSubmit(async (change) => {
    const { error } = await changeProfile(change);
    if (error) return showAtField(form, error);
    toast.success('Name saved.');
    onClose();
  });

  return (
    <Sheet
      title="Change your name"
      onClose={onClose}
      footer={<Button fill label="Save" busy={isLoading} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
