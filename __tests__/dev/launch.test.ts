import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {HOST} from '../../dev/emulators/addresses';

/** Runs `npm run dev` where PATH holds only programs of these names, which do nothing. */
const devWith = (programs, settings = {}) => {
  const PATH = mkdtempSync(join(tmpdir(), 'path-'));
  programs.forEach(name =>
    writeFileSync(join(PATH, name), '#!/bin/sh\n', {mode: 0o755}),
  );
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/commands/dev.ts'],
    {env: {PATH, ...settings}, encoding: 'utf8'},
  );
  rmSync(PATH, {recursive: true});
  return [status, stdout + stderr];
};

test('without Java, one line says so', () => {
  expect(devWith(['firebase'])).toEqual([
    1,
    'Java is missing. Install Java 17 or later: the Firestore emulator runs on it.\n',
  ]);
});

test('without the Firebase CLI, one line says how to get it', () => {
  expect(devWith(['java'])).toEqual([
    1,
    'The Firebase CLI is missing. Install it with `npm install --global firebase-tools@14`.\n',
  ]);
});

test('one line names a port that is taken', async () => {
  const other = createServer();
  await once(other.listen(0, HOST), 'listening');
  const {port} = other.address();
  const result = devWith(['java', 'firebase'], {CANTERLINE_PORT: port});
  other.close();

  expect(result).toEqual([
    1,
    `Port ${port} is not free. Stop what uses it, or set CANTERLINE_PORT to the first of 20 free ports.\n`,
  ]);
});
