import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { favouritesSlice } from '@/features/availability/favourites-slice';
import { cartSlice } from '@/features/cart/cart-slice';
import { weightsSlice } from '@/features/deliveries/weights-slice';
import { catchDraftsSlice } from '@/features/harvest/catch-drafts-slice';
import { pushSlice } from '@/features/notices/push-slice';
import { sessionSlice } from '@/features/session/session-slice';
import { appearanceSlice } from '@/features/settings/appearance-slice';
import { toast } from '@/services/toast';
import { setToken } from '@/services/token';
import { api } from './api';
import { keptOnDevice, offlineCache } from './persistence';
import { preventEviction } from './prevent-eviction';
import { refusalToasts } from './refusal-toasts';
import { sessionEnded } from './session-events';

const effects = createListenerMiddleware();

export const store = configureStore({
  reducer: combineReducers({
    api: offlineCache,
    session: keptOnDevice('session', sessionSlice.reducer, { whitelist: ['user'] }),
    cart: keptOnDevice('cart', cartSlice.reducer),
    favourites: keptOnDevice('favourites', favouritesSlice.reducer),
    appearance: keptOnDevice('appearance', appearanceSlice.reducer),
    catchDrafts: keptOnDevice('catchDrafts', catchDraftsSlice.reducer),
    weights: keptOnDevice('weights', weightsSlice.reducer),
    push: pushSlice.reducer,
  }),
  // Both checks walk the whole cache on every action, and redux-persist's actions hold functions.
  middleware: (defaults) =>
    defaults({ serializableCheck: false, immutableCheck: false })
      .prepend(effects.middleware)
      .concat(preventEviction, refusalToasts, api.middleware),
});

export const persistor = persistStore(store);

export const rehydrated = new Promise<void>((resolve) => {
  persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
});

effects.startListening({
  actionCreator: sessionEnded,
  effect: async ({ payload: why }, { dispatch }) => {
    const forgotten = setToken(null);
    dispatch(api.util.resetApiState());
    if (why === 'expired') toast.info('Your session has ended. Sign in again.');
    await Promise.all([forgotten, persistor.flush()]);
  },
});

// What an operator or a harvester could read must not stay on the device once the role has gone.
effects.startListening.withTypes<AppState>()({
  predicate: (_, { session: now }, { session: before }) =>
    now.user?.role === 'buyer' && before.user !== null && before.user.role !== 'buyer',
  effect: (_, { dispatch }) => void dispatch(api.util.resetApiState()),
});

export type AppState = ReturnType<typeof store.getState>;
