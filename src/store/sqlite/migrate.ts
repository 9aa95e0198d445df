import {PlainError} from '../../training/PlainError';
import {inTransaction} from './SqlFile';
import type {SqlFile} from './SqlFile';

/** The statements that take the file from one version to the next. */
type Migration = readonly string[];

/** Runs the migrations that the file lacks, each wholly or not at all. */
export const migrate = async (
  file: SqlFile,
  migrations: readonly Migration[],
): Promise<void> => {
  const {rawRows} = await file.executeRaw('pragma user_version');
  const stored = Number(rawRows[0][0]);
  if (stored > migrations.length) {
    throw new PlainError(
      'This log was saved by a newer Canterline. Update the app to open it.',
    );
  }
  for (let version = stored; version < migrations.length; version += 1) {
    await inTransaction(file, async () => {
      for (const statement of migrations[version]) {
        await file.execute(statement);
      }
      await file.execute(`pragma user_version = ${version + 1}`);
    });
  }
};
