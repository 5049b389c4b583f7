import { parse, useLinkingURL } from 'expo-linking';
import { router, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { Stage } from '@/features/session/session-slice';
import { opensFor } from '../destinations';

/** Someone who follows a link from their mail, and has to sign in first, still ends up there. */
export function useWantedPage(stage: Stage): void {
  const url = useLinkingURL();
  const wanted = useRef<string>(undefined);
  const seen = useRef<string>(undefined);
  const atHome = useSegments()[0] === '(tabs)';

  useEffect(() => {
    if (url && url !== seen.current && stage === 'visitor') wanted.current = `/${parse(url).path}`;
    seen.current = url ?? undefined;
  }, [url, stage]);

  useEffect(() => {
    const path = wanted.current;
    if (!atHome || !path || stage === 'visitor') return;
    wanted.current = undefined;
    if (opensFor(path, stage)) router.navigate(path);
  }, [atHome, stage]);
}
