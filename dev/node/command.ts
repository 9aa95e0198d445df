import {PlainError} from '../../src/training/PlainError';

/** A `PlainError` is shown as its one line. */
export const exitWith = (error: unknown): never => {
  console.error(error instanceof PlainError ? error.message : error);
  process.exit(1);
};

/** Runs the work of an npm script. */
export const runCommand = (work: () => Promise<void>): void => {
  work().catch(exitWith);
};

/** Resolves at Ctrl-C. Later signals are ignored, since npm repeats the terminal's. */
export const interrupted = (): Promise<void> =>
  new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
