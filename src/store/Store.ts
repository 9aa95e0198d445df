import type {SqliteRemoteDatabase} from 'drizzle-orm/sqlite-proxy';

/** What each named query takes: the database, whose it is, and real time. */
export type Db = SqliteRemoteDatabase & {userId: string; now: () => number};

export type Query<T> = (db: Db) => Promise<T>;

/** One account's database. Calls run one at a time, so none may wait for another inside it. */
export interface Store {
  userId: string;
  read<T>(query: Query<T>): Promise<T>;
  /** One transaction. Resolves once the watchers of what it changed have their new results. */
  write<T>(change: Query<T>): Promise<T>;
  /** Runs the query now and after each write to a table that it read, until stopped. */
  watch<T>(
    query: Query<T>,
    onResult: (result: T) => void,
    onError: (error: unknown) => void,
  ): () => void;
  /** Removes every row and leaves no trace of them in the file. */
  erase(): Promise<void>;
  close(): Promise<void>;
}
