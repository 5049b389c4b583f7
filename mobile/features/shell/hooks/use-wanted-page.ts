import { parse, useLinkingURL } from 'expo-linking';
import { router, useSegments, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { Stage } from '@/features/session/session-slice';
import { PAGES, tabsOf } from '../destinations';

function opensFor(path: string, stage: Stage): path is Href & string {
  const pages = Object.keys(PAGES).filter((route) => PAGES[route]?.includes(stage));
  return [...pages, ...tabsOf(stage).map(({ route }) => route)].some((route) => {
    const pattern = route.replace(/\(\w+\)\/?|\/index$/g, '').replace(/\[\w+\]/g, '[^/]+');
    return pattern !== '' && new RegExp(`^/${pattern}$`).test(path);
  });
}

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
