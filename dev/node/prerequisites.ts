import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import manifest from '../../package.json';
import {PlainError} from '../../src/training/PlainError';

const onPath = (name: string): string[] =>
  (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, name));

export const requireEmulatorTools = (): void => {
  const oldest = manifest.engines.node.replace('>=', '');
  const {node} = process.versions;
  if (node.localeCompare(oldest, 'en', {numeric: true}) < 0) {
    throw new PlainError(
      `Node ${node} is too old. Install ${oldest} or later.`,
    );
  }
  // macOS has a `java` on PATH even with no Java installed, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new PlainError(
      'Java is missing. Install Java 17 or later: the Firestore emulator runs on it.',
    );
  }
  if (!onPath('firebase').some(existsSync)) {
    throw new PlainError(
      'The Firebase CLI is missing. Install it with `npm install --global firebase-tools@14`.',
    );
  }
};

export const findChromium = (): string => {
  const setting = process.env.CANTERLINE_CHROMIUM;
  const candidates = setting
    ? [setting]
    : ['chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath);
  const found = candidates.find(existsSync);
  if (!found) {
    throw new PlainError(
      'Chromium is missing. Put it on PATH, or set CANTERLINE_CHROMIUM to the path of Chromium or Chrome.',
    );
  }
  return found;
};
