import {drizzle} from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import {asPlainError} from '../../training/PlainError';
import MIGRATIONS from '../migrations/embedded.json';
import type {Db, Query, Store} from '../Store';
import {migrate} from './migrate';
import {inTransaction} from './SqlFile';
import type {OpenSqlFile, SqlFile} from './SqlFile';
import {createWatchers} from './watchers';

const TABLE_READ = /\b(?:from|join) "(\w+)"/g;
const TABLE_WRITTEN =
  /^\s*(?:insert(?: or \w+)? into|update|delete from) "(\w+)"/g;

const noteTables =
  (pattern: RegExp, tables: Set<string>) =>
  (sql: string): void => {
    for (const [, table] of sql.matchAll(pattern)) {
      tables.add(table);
    }
  };

const eraseAll = async (file: SqlFile): Promise<void> => {
  const {rawRows} = await file.executeRaw(
    "select name from sqlite_master where type = 'table'",
  );
  await inTransaction(file, async () => {
    for (const [table] of rawRows) {
      await file.execute(`delete from "${table}"`);
    }
  });
  await file.execute('vacuum');
  await file.executeRaw('pragma wal_checkpoint(truncate)');
};

export const openStore = async (
  openFile: OpenSqlFile,
  userId: string,
  now: () => number = Date.now,
): Promise<Store> => {
  const file = await openFile(`canterline-${userId}.sqlite`);
  try {
    await file.executeRaw('pragma journal_mode = wal');
    // Before Android 13 SQLite finds no folder for temporary files, and a large sort or delete fails.
    await file.execute('pragma temp_store = memory');
    // A migration may rebuild a table, which must not cascade to its children.
    await file.execute('pragma foreign_keys = off');
    await migrate(file, MIGRATIONS);
    await file.execute('pragma foreign_keys = on');
  } catch (error) {
    await file.close();
    throw error;
  }

  const queue = pLimit(1);
  const watchers = createWatchers(queue);

  // Drizzle's own op-sqlite driver does not roll back, so it talks to the file through its proxy.
  const connect = (onSql?: (sql: string) => void): Db =>
    Object.assign(
      drizzle(async (sql, params, method) => {
        onSql?.(sql);
        if (method === 'run') {
          await file.execute(sql, params);
          return {rows: []};
        }
        const {rawRows} = await file.executeRaw(sql, params);
        return {rows: method === 'get' ? rawRows[0] : rawRows};
      }),
      {userId, now},
    );

  const write = async <T>(change: Query<T>): Promise<T> => {
    const written = new Set<string>();
    const db = connect(noteTables(TABLE_WRITTEN, written));
    // The watchers fall due within the write's turn, before any of them can read again.
    const {result, refreshed} = await queue(async () => ({
      result: await inTransaction(file, () => change(db)),
      refreshed: watchers.refresh(written),
    })).catch((error: unknown) => {
      throw asPlainError(
        error,
        'This could not be saved on the phone. Free some storage and try again.',
      );
    });
    await refreshed;
    return result;
  };

  const watch: Store['watch'] = (query, onResult, onError) => {
    const tables = new Set<string>();
    const db = connect(noteTables(TABLE_READ, tables));
    const read = async (): Promise<() => void> => {
      const result = await query(db);
      return () => onResult(result);
    };
    return watchers.add({tables, read, onError});
  };

  const reader = connect();
  return {
    userId,
    read: query => queue(() => query(reader)),
    write,
    watch,
    erase: () => queue(() => eraseAll(file)),
    close: () => {
      watchers.clear();
      return queue(() => file.close());
    },
  };
};
