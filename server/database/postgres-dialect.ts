import { SECOND } from '@tidecall/domain/calendar';
import {
  CompiledQuery,
  PostgresAdapter,
  PostgresDriver,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type Dialect,
} from 'kysely';
import { Pool } from 'pg';

// Any number would do: an advisory lock belongs to one database.
const MARKET_LOCK = 7_103_011;

// At a stricter level, the transaction would see the market as it was before it waited for the lock.
const BEGIN = CompiledQuery.raw(
  `begin isolation level read committed; select pg_advisory_xact_lock(${MARKET_LOCK})`,
);

type Connection = Parameters<PostgresDriver['rollbackTransaction']>[0];

class Driver extends PostgresDriver {
  /** Takes the market's one write lock, as `begin immediate` does on SQLite. Reads never wait. */
  override async beginTransaction(connection: Connection): Promise<void> {
    try {
      await connection.executeQuery(BEGIN);
    } catch (error) {
      // Kysely takes a failed begin for no transaction, and would lend this one to the next caller.
      await this.rollbackTransaction(connection);
      throw error;
    }
  }
}

function createPool(connectionString: string): Pool {
  const pool = new Pool({
    connectionString,
    application_name: 'tidecall',
    connectionTimeoutMillis: 10 * SECOND,
    idleTimeoutMillis: 300 * SECOND,
    query_timeout: 60 * SECOND,
    // A server that freezes or drops off the network must not keep the lock from the others.
    idle_in_transaction_session_timeout: 10 * SECOND,
  });
  // A lost connection fails its own query, and is replaced. Unheard, it would end the process.
  const ignore = (): void => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

export function postgresDialect(url: string): Dialect {
  return {
    createDriver: () => new Driver({ pool: createPool(url) }),
    createQueryCompiler: () => new PostgresQueryCompiler(),
    createAdapter: () => new PostgresAdapter(),
    createIntrospector: (db) => new PostgresIntrospector(db),
  };
}
