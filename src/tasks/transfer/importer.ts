import {v4 as uuid} from 'uuid';
import type {PickedFile} from '../../device/Files';
import {NO_CHOICES} from '../../formats/csv/readLog';
import type {LogChoices} from '../../formats/csv/readLog';
import type {FileKind} from '../../formats/fileContent';
import type {Progress} from '../../formats/Progress';
import {readFile} from '../../formats/readFile';
import {MAX_FILE_BYTES, tooLarge} from '../../formats/refusals';
import type {Store} from '../../store/Store';
import {asPlainError, plainMessage} from '../../training/PlainError';
import {observed} from '../Observed';
import type {Observed} from '../Observed';
import type {ImportFile, ImportState} from './ImportState';
import {pacer} from './pacing';
import {checkLogIsWhole, saveFound, tallyFound} from './saveFound';
import type {Destination} from './saveFound';

export type Importer = Observed<ImportState> & {
  read(picked: PickedFile[], horseId: string): Promise<void>;
  /** Reads a log again, as the rider has now explained it. */
  reread(key: number, choices: LogChoices, horseId: string): Promise<void>;
  /** Counts what the files would add to a horse's log. */
  preview(horseId: string): Promise<void>;
  save(destination: Destination): Promise<void>;
  /** Stops the work. Files saved so far stay, and no file is saved in part. */
  cancel(): void;
  reset(): void;
};

/** Of several files of one ride, the one that tells most is saved. */
const RICHEST_FIRST: FileKind[] = ['fit', 'tcx', 'gpx', 'csv'];

const inSavingOrder = (files: ImportFile[]): ImportFile[] =>
  RICHEST_FIRST.flatMap(kind =>
    files.filter(
      ({findings}) => findings?.kind === kind && findings.sessions.length > 0,
    ),
  );

export const bytesOf = async (file: PickedFile): Promise<Uint8Array> => {
  if (file.size !== null && file.size > MAX_FILE_BYTES) {
    throw tooLarge();
  }
  return file.read().catch((error: unknown) => {
    throw asPlainError(
      error,
      'This file could not be opened. Save it on the phone and choose it again.',
    );
  });
};

const idle = (): ImportState => ({
  stage: 'idle',
  importId: uuid(),
  files: [],
  working: null,
});

/** Takes files through reading, a preview and saving, one file at a time. */
export const createImporter = (
  store: Store,
  now: () => number = Date.now,
): Importer => {
  const {get, set, subscribe} = observed(idle());
  let running = new AbortController();

  /** Newer work makes older work stale. */
  const begin = (): AbortSignal => {
    running.abort();
    running = new AbortController();
    return running.signal;
  };

  const show = (change: Partial<ImportState>): void =>
    set({...get(), ...change});
  const note = (key: number, change: Partial<ImportFile>): void =>
    show({
      files: get().files.map(file =>
        file.key === key ? {...file, ...change} : file,
      ),
    });

  /** A file that fails stops no other. Resolves to false if cancelled. */
  const inTurn = async (
    stage: 'reading' | 'saving',
    files: ImportFile[],
    work: (
      file: ImportFile,
      progress: Progress,
    ) => Promise<Partial<ImportFile>>,
  ): Promise<boolean> => {
    const signal = begin();
    const paced = pacer(signal);
    for (let done = 0; done < files.length && !signal.aborted; done += 1) {
      const {key} = files[done];
      const showShare = (share: number): void =>
        show({stage, working: {key, share, done, total: files.length}});
      showShare(0);
      try {
        const progress = paced(showShare);
        await progress(0);
        note(key, await work(files[done], progress));
      } catch (error) {
        note(
          key,
          signal.aborted
            ? {}
            : {refusal: plainMessage(error), findings: undefined},
        );
      }
    }
    return !signal.aborted;
  };

  const readAs = async (
    picked: PickedFile,
    choices: LogChoices,
    progress: Progress,
  ): Promise<Partial<ImportFile>> => {
    await store.read(checkLogIsWhole);
    const bytes = await bytesOf(picked);
    return {choices, findings: await readFile(bytes, now(), choices, progress)};
  };

  const preview: Importer['preview'] = async horseId => {
    const signal = begin();
    const {files} = get();
    const ready = inSavingOrder(files);
    const found = ready.map(({findings}) => findings?.sessions ?? []);
    const tallies = await store.read(db => tallyFound(db, horseId, found));
    if (signal === running.signal) {
      show({
        stage: 'preview',
        working: null,
        files: files.map(file => ({
          ...file,
          expected: tallies[ready.indexOf(file)],
        })),
      });
    }
  };

  const reset = (): void => {
    begin();
    set(idle());
  };

  return {
    get,
    subscribe,
    preview,
    reset,
    cancel: () => running.abort(),
    read: async (all, horseId) => {
      const files = all.map((picked, key) => ({
        key,
        picked,
        choices: NO_CHOICES,
      }));
      set({...idle(), files});
      const finished = await inTurn(
        'reading',
        files,
        ({picked, choices}, progress) => readAs(picked, choices, progress),
      );
      return finished && files.length > 0 ? preview(horseId) : reset();
    },
    reread: async (key, choices, horseId) => {
      await inTurn('reading', [get().files[key]], ({picked}, progress) =>
        readAs(picked, choices, progress),
      );
      await preview(horseId);
    },
    save: async destination => {
      const {importId, files} = get();
      const to = {...destination, importId};
      await inTurn(
        'saving',
        inSavingOrder(files),
        async ({picked, findings}, progress) => ({
          saved: await store.write(db =>
            saveFound(db, to, picked.name, findings?.sessions ?? [], progress),
          ),
        }),
      );
      show({stage: 'done', working: null});
    },
  };
};
