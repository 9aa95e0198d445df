type SqlValue =
  string | number | boolean | null | ArrayBuffer | ArrayBufferView;

/** An open SQLite file, as op-sqlite gives it on a phone, in Node and in a browser. */
export interface SqlFile {
  execute(sql: string, params?: SqlValue[]): Promise<unknown>;
  /** For statements that return rows. */
  executeRaw(
    sql: string,
    params?: SqlValue[],
  ): Promise<{rawRows: SqlValue[][]}>;
  close(): void | Promise<void>;
}

export type OpenSqlFile = (name: string) => Promise<SqlFile>;

export const inTransaction = async <T>(
  file: SqlFile,
  work: () => Promise<T>,
): Promise<T> => {
  await file.execute('begin immediate');
  try {
    const result = await work();
    await file.execute('commit');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and refuses to do it twice.
    await file.execute('rollback').catch(() => undefined);
    throw error;
  }
};
