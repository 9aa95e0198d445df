import {open} from '@op-engineering/op-sqlite';
import type {OpenSqlFile} from '../../src/store/sqlite/SqlFile';

/** Real SQLite files in a folder. */
export const sqlFilesIn =
  (location: string): OpenSqlFile =>
  async name =>
    open({name, location});

/** Real SQLite with nothing on disk. Each opening is a new, empty database. */
export const memorySqlFile: OpenSqlFile = sqlFilesIn(':memory:');
