import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { selectStage } from '@/features/session/session-slice';
import { useStored } from '@/store/hooks';
import { homeOf } from '../../destinations';

export function HomeRedirect(): ReactNode {
  return <Redirect href={homeOf(useStored(selectStage))} />;
}
