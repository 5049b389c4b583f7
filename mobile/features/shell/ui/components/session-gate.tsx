import type { ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { RowsSkeleton } from '@/components/skeleton';
import { useMarketQuery, useMeQuery } from '@/features/session/session-api';
import { selectHasToken, selectUser } from '@/features/session/session-slice';
import { POLLING } from '@/hooks/use-fresh';
import { useStored } from '@/store/hooks';
import { useCrashReports } from '../../hooks/use-crash-reports';

/** Keeps up with who is signed in, and holds the screens back until that is known. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const skip = !useStored(selectHasToken);
  const known = useStored(selectUser) !== null;
  // `initializeApp` has just made the first request.
  const me = useMeQuery(undefined, { ...POLLING, skip, refetchOnMountOrArgChange: false });
  // Fetched now, so that the cart can work out its tax offline.
  const market = useMarketQuery().data;
  useCrashReports(market?.sentryDsn);

  if (skip || known) return children;
  return (
    <Loaded query={me} what="your account" skeleton={<RowsSkeleton slabs={[2, 5]} />}>
      {() => null}
    </Loaded>
  );
}
