import type { Desk } from '@tidecall/domain/schemas/desk';
import { selectStage } from '@/features/session/session-slice';
import { POLLING } from '@/hooks/use-fresh';
import { useStored } from '@/store/hooks';
import { useDeskQuery } from '../desk-api';

/** What is waiting for the operator. Anyone else has no desk. */
export function useDesk(): Desk | undefined {
  const skip = useStored(selectStage) !== 'operator';
  return useDeskQuery(undefined, { ...POLLING, skip }).currentData;
}
