const KEY = 'tidecall.token';

// Tabs share their storage, so one that stayed open must not go on as the person who left.
window.addEventListener('storage', (event) => {
  if (event.key === KEY) window.location.reload();
});

export async function readStoredToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function storeToken(token: string | null): Promise<void> {
  if (token === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, token);
}
