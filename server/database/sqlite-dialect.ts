import { setImmediate as nextTurn } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type SelectModifierNode,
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

class Compiler extends SqliteQueryCompiler {
  /** Queries name their row locks for PostgreSQL. Here a transaction already holds every row. */
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (!node.modifier?.startsWith('For')) super.visitSelectModifier(node);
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

export function sqliteDialect(connection: Sqlite.Database): Dialect {
  return {
    createDriver: () => new Driver({ database: reusingStatements(connection) }),
    createQueryCompiler: () => new Compiler(),
    createAdapter: () => new Adapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
