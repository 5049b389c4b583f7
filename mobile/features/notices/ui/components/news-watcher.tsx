import { useEffect, useRef } from 'react';
import { POLLING } from '@/hooks/use-fresh';
import { api } from '@/store/api';
import { useStoreDispatch } from '@/store/hooks';
import { usePush } from '../../hooks/use-push';
import { useUnreadQuery } from '../../notices-api';

/** Keeps the badges true, and asks again for what is on screen whenever something has happened. */
export function NewsWatcher(): null {
  const dispatch = useStoreDispatch();
  const latestId = useUnreadQuery(undefined, POLLING).currentData?.latestId;
  const knownId = useRef(latestId);
  usePush();

  useEffect(() => {
    const happened = latestId && knownId.current !== undefined && knownId.current !== latestId;
    // The same catching up as after an outage, which needs no list of what news can touch.
    if (happened) dispatch(api.internalActions.onOnline());
    knownId.current = latestId;
  }, [latestId, dispatch]);
  return null;
}
