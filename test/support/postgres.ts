import { randomBytes } from 'node:crypto';
import { chownSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { execa, execaSync } from 'execa';
import { Client } from 'pg';
import { globSync } from 'tinyglobby';
import which from 'which';
import { listenOnLoopback } from '../../dev/listen-on-loopback';

export interface Postgres {
  /** Its user may create databases. */
  url: string;
  stop: () => Promise<void>;
}

function findBinaries(): string {
  // Debian keeps the server's programs off the PATH.
  const initdb =
    globSync('/usr/lib/postgresql/*/bin/initdb', { absolute: true }).sort().at(-1) ??
    which.sync('initdb', { nothrow: true });
  if (!initdb) throw new Error('Install PostgreSQL, or set TEST_POSTGRES_URL to a running one.');
  return dirname(realpathSync(initdb));
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = (kind: string) => Number(execaSync('id', [kind, 'nobody']).stdout);
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

async function freePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/**
 * The PostgreSQL that TEST_POSTGRES_URL names, or else a throwaway one on loopback. Unless it is
 * `durable`, that one does not wait for the disk, which only a power cut or a benchmark can tell.
 */
export async function startPostgres({ durable = false } = {}): Promise<Postgres> {
  const given = process.env.TEST_POSTGRES_URL;
  if (given) return { url: given, stop: async () => undefined };

  const [binaries, owner] = [findBinaries(), unprivileged()];
  const folder = mkdtempSync(join(tmpdir(), 'tidecall-postgres-'));
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const password = randomBytes(16).toString('hex');
  writeFileSync(join(folder, 'password'), password);
  if (owner) chownSync(join(folder, 'password'), owner.uid, owner.gid);

  const run = execa({ ...owner, cwd: folder, env: { LC_ALL: 'C' }, killSignal: 'SIGQUIT' });
  await run(join(binaries, 'initdb'), [
    ...['--pgdata=data', '--no-sync', '--encoding=UTF8', '--no-locale'],
    ...['--username=tidecall', '--auth=scram-sha-256', '--pwfile=password'],
  ]);

  const port = await freePort();
  const server = run({ reject: false })(join(binaries, 'postgres'), [
    ...['-D', 'data', `--fsync=${durable}`],
    ...['--listen_addresses=127.0.0.1', `--port=${port}`, '--unix_socket_directories='],
  ]);
  await new Promise<void>((resolve, reject) => {
    server.stderr.on('data', (log) => String(log).includes('ready to accept') && resolve());
    void server.then(({ stderr }) => reject(new Error(`PostgreSQL did not start.\n${stderr}`)));
  });

  return {
    url: `postgres://tidecall:${password}@127.0.0.1:${port}/postgres`,
    async stop() {
      server.kill();
      await server;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** An empty database on that PostgreSQL. Its `url` is for a server's DATABASE_URL. */
export async function createPostgresDatabase(postgresUrl: string) {
  async function run(statement: string): Promise<void> {
    const client = new Client(postgresUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }

  const name = `tidecall_test_${randomBytes(8).toString('hex')}`;
  await run(`create database ${name}`);
  const { href: url } = Object.assign(new URL(postgresUrl), { pathname: `/${name}` });
  return { url, drop: () => run(`drop database ${name} with (force)`) };
}
