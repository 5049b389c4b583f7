import { AppState } from 'react-native';

/** Calls back when the app comes to the front or leaves it. */
export function watchAwake(onChange: (awake: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}
