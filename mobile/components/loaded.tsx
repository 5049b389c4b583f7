import type { ReactNode } from 'react';
import { isFailure } from '@/services/http';
import { Button } from './button';
import { SceneSlab } from './scene';
import { goBack } from './screen';

/** The part of a query's result that screens read. */
export interface Query<T> {
  currentData?: T;
  error?: { message?: string };
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

interface Props<T> {
  query: Query<T>;
  /** Finishes "We couldn't load …". */
  what: string;
  skeleton: ReactNode;
  children: (data: T) => ReactNode;
}

/**
 * Shows the data if there is any, however old; else the failure, which stays up during a retry;
 * else the skeleton. So none of the three flashes in place of another.
 */
export function Loaded<T>({ query, what, skeleton, children }: Props<T>): ReactNode {
  const { currentData, error } = query;
  if (currentData !== undefined) return children(currentData);
  if (!error) return skeleton;
  if (isFailure(error) && error.status === 404) {
    return (
      <SceneSlab
        picture="lighthouse"
        title={`We couldn't find ${what}`}
        message="The link may be old, or meant for another account."
      >
        <Button label="Go back" onPress={goBack} />
      </SceneSlab>
    );
  }
  return (
    <SceneSlab
      picture="fog"
      title={`We couldn't load ${what}`}
      message={error.message ?? 'Try again in a moment.'}
    >
      <Button label="Retry" busy={query.isFetching} onPress={() => query.refetch()} />
    </SceneSlab>
  );
}
