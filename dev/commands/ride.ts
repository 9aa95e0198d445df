import {readFile, stat} from 'node:fs/promises';
import {basename, resolve} from 'node:path';
import type {PickedFile} from '../../src/device/Files';
import {saveHorse} from '../../src/store/horses';
import {openStore} from '../../src/store/sqlite/openStore';
import {PlainError} from '../../src/training/PlainError';
import {blankHorse} from '../../src/training/records/horse';
import {memorySqlFile} from '../node/sqlFiles';
import {importFile} from '../ride/importFile';
import {rideLive} from '../ride/live';
import {summariesIn} from '../ride/summaries';
import {readRecording} from '../routes/readRecording';

const HORSE = {...blankHorse('horse', Date.now()), name: 'Horse'};

const pick = async (path: string): Promise<PickedFile> => {
  const {size} = await stat(path).catch((error: unknown) => {
    throw new PlainError(`There is no file at ${path}.`, error);
  });
  return {name: basename(path), size, read: () => readFile(path)};
};

const answerFor = async (path: string, live: boolean): Promise<object> => {
  const store = await openStore(memorySqlFile, 'rider');
  try {
    await store.write(db => saveHorse(db, HORSE));
    const file = await pick(path);
    await (live
      ? rideLive(await readRecording(await file.read()), store, HORSE.id)
      : importFile(file, store, HORSE.id));
    return {sessions: await store.read(db => summariesIn(db, HORSE))};
  } catch (error) {
    if (!(error instanceof PlainError)) {
      throw error;
    }
    process.exitCode = 1;
    return {error: error.message};
  } finally {
    await store.close();
  }
};

const main = async (words: string[]): Promise<void> => {
  const paths = words.filter(word => word !== '--live');
  if (paths.length === 0 || paths.some(path => path.startsWith('--'))) {
    console.error('Usage: npm run -s ride -- [--live] FILE...');
    process.exitCode = 2;
    return;
  }
  for (const path of paths) {
    const full = resolve(process.env.INIT_CWD ?? '', path);
    console.log(
      JSON.stringify(await answerFor(full, words.includes('--live'))),
    );
  }
};

main(process.argv.slice(2));
