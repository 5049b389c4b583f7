export const DATABASE_URL_FORM = /^(sqlite:|postgres(ql)?:\/\/)./;

/** The file that a `sqlite:` URL names. Any other URL is PostgreSQL's. */
export function sqlitePath(databaseUrl: string): string | undefined {
  return /^sqlite:(.+)/.exec(databaseUrl)?.[1];
}
