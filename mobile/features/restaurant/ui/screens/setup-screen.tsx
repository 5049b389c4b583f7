import { isEmail } from '@tidecall/domain/contact';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TextButton } from '@/components/button';
import { Screen } from '@/components/screen';
import { selectUser } from '@/features/session/session-slice';
import { AccountButton } from '@/features/settings/ui/components/account-button';
import { useStored } from '@/store/hooks';
import { RestaurantForm } from '../components/restaurant-form';

export function SetupScreen(): ReactNode {
  const contact = useStored(selectUser)?.contact ?? '';
  return (
    <Screen title="Restaurant setup" action={<AccountButton />}>
      <RestaurantForm
        restaurant={isEmail(contact) ? { billingEmail: contact } : { phone: contact }}
      >
        <TextButton
          label="I don't buy for a restaurant"
          onPress={() => router.replace('/welcome')}
        />
      </RestaurantForm>
    </Screen>
  );
}
