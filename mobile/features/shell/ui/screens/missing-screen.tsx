import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { SceneSlab } from '@/components/scene';
import { Screen } from '@/components/screen';

export function MissingScreen(): ReactNode {
  return (
    <Screen title="Page not found">
      <SceneSlab
        picture="lighthouse"
        title="You're off the chart"
        message="There is nothing at this address."
      >
        <Button label="Go home" onPress={() => router.replace('/')} />
      </SceneSlab>
    </Screen>
  );
}
