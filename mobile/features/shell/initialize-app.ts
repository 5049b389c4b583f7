import { dayOf, weekOf } from '@tidecall/domain/calendar';
import { availabilityApi } from '@/features/availability/availability-api';
import { sessionApi } from '@/features/session/session-api';
import { selectHasToken, selectStage, selectUser } from '@/features/session/session-slice';
import { serverNow } from '@/services/clock';
import { loadFonts } from '@/services/fonts';
import { restore } from '@/store/restore';
import { store } from '@/store/store';

const PREFETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** Requests the user and, for a buyer, this week's listings, without waiting for a screen to mount. */
async function prefetchFirstScreen(): Promise<void> {
  const { dispatch, getState } = store;
  if (!selectHasToken(getState())) return;

  const userRequest = dispatch(sessionApi.endpoints.me.initiate(undefined, PREFETCH_OPTIONS));
  if (!selectUser(getState())) await userRequest;

  if (selectStage(getState()) === 'buyer') {
    const weekStart = weekOf(dayOf(serverNow()));
    await dispatch(availabilityApi.endpoints.week.initiate(weekStart, PREFETCH_OPTIONS));
  }
}

/** Resolves when the app can render. It never waits for the network. */
export async function initializeApp(): Promise<void> {
  const fontsLoaded = loadFonts();
  await restore();
  void prefetchFirstScreen();
  await fontsLoaded;
}
