import type Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

/** Reads rows as arrays and names their values here, which takes half as long as asking the driver for objects. */
function namingRows(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  const names = statement
    .raw()
    .columns()
    .map((column) => column.name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values: unknown[]) {
    const row = { ...blank };
    for (let i = 0; i < names.length; i++) row[names[i] as string] = values[i];
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

export function cachingStatements(database: Sqlite.Database): SqliteDatabase {
  // Sized by the SQL's length, so that the one-off statements of a big insert cannot fill memory.
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: 1_000_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod(text) {
      const statement = database.prepare<unknown[], unknown[]>(text);
      return statement.reader ? namingRows(statement) : statement;
    },
  });
  return {
    prepare: (text) => statements.memo(text),
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
}
