import type { ReactNode } from 'react';
import { Button, TextButton } from '@/components/button';
import { SceneSlab } from '@/components/scene';
import { goBack, Screen } from '@/components/screen';
import { useOnline } from '@/hooks/use-online';
import { api } from '@/store/api';
import { useStoreDispatch } from '@/store/hooks';

export function CrashedScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const dispatch = useStoreDispatch();
  const online = useOnline();

  const retry = (): void => {
    // A kept answer may be the cause. Offline, it is also all that there is.
    if (online) dispatch(api.util.resetApiState());
    onRetry();
  };

  return (
    <Screen title="Something went wrong">
      <SceneSlab
        picture="buoy"
        title="This screen ran aground"
        message="The fault is ours. Everything that you had saved is safe."
      >
        <Button label="Try again" onPress={retry} />
        <TextButton
          label="Go back"
          onPress={() => {
            retry();
            goBack();
          }}
        />
      </SceneSlab>
    </Screen>
  );
}
