import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import { LruMap } from 'toad-cache';

const CACHED_STATEMENTS = 500;
// Longer SQL is a bulk write, whose text changes with its row count and is costly to keep.
const LONGEST_CACHED_SQL = 4000;

class Driver extends SqliteDriver {
  /** SQLite answers synchronously, so a long job would starve the sockets unless it yields. */
  override async acquireConnection(): Promise<DatabaseConnection> {
    await nextTurn();
    return super.acquireConnection();
  }

  /** Takes the write lock first, so that another process waits instead of failing halfway. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class Adapter extends SqliteAdapter {
  /** Makes the migrator apply all of its migrations or none. */
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function reusingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new LruMap<SqliteStatement>(CACHED_STATEMENTS);
  return {
    close: () => connection.close(),
    prepare(sql) {
      const cached = statements.get(sql);
      if (cached) return cached;
      const statement = connection.prepare(sql);
      if (sql.length <= LONGEST_CACHED_SQL) statements.set(sql, statement);
      return statement;
    },
  };
}

function connect(path: string): Sqlite.Database {
  mkdirSync(dirname(path), { recursive: true });
  const connection = new Sqlite(path);
  connection.pragma('journal_mode = WAL');
  // An order is on disk before its buyer hears that it was placed.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  return connection;
}

export function sqliteDialect(path: string): Dialect {
  return {
    createDriver: () => new Driver({ database: async () => reusingStatements(connect(path)) }),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createAdapter: () => new Adapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
