import * as SecureStore from 'expo-secure-store';

const KEY = 'tidecall.token';

export function readStoredToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY);
}

export function storeToken(token: string | null): Promise<void> {
  return token === null ? SecureStore.deleteItemAsync(KEY) : SecureStore.setItemAsync(KEY, token);
}
