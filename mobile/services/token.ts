import { readStoredToken, storeToken } from './token-storage';

let token: string | null = null;

export function currentToken(): string | null {
  return token;
}

export async function restoreToken(): Promise<void> {
  token = await readStoredToken();
}

export function setToken(next: string | null): Promise<void> {
  token = next;
  return storeToken(next);
}
