import { selectStage } from '@/features/session/session-slice';
import { useStored } from '@/store/hooks';

/** Who is looking at a request: its harvester, or an operator on their behalf. */
export function useRole(): 'harvester' | 'operator' {
  return useStored(selectStage) === 'operator' ? 'operator' : 'harvester';
}
