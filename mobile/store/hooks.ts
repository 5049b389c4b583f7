import { useDispatch, useSelector } from 'react-redux';
import type { AppState, store } from './store';

export const useStoreDispatch = useDispatch.withTypes<typeof store.dispatch>();
export const useStored = useSelector.withTypes<AppState>();
