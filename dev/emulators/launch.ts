import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, openSync} from 'node:fs';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {PlainError} from '../../src/training/PlainError';
import {CACHE} from '../node/folders';
import {requireFreePort, TEST_PORTS} from '../node/ports';
import {requireEmulatorTools} from '../node/prerequisites';
import {HOST, PROJECT_ID} from './addresses';
import type {Ports} from './addresses';
import {bundleFunctions, prepareWorkspace} from './workspace';

export type Shutdown = () => Promise<void>;

/**
 * The CLI keeps the emulators up for as long as this runs, and `cat` runs until our pipe
 * closes. So they stop cleanly, with their data saved, however this process ends.
 */
const HOLD_OPEN = 'touch ready; cat; rm ready';

const folderOf = (ports: Ports): string =>
  join(CACHE, `emulators-${ports.preview}`);

export const logFileOf = (ports: Ports): string =>
  join(folderOf(ports), 'emulators.log');

const isReady = (ports: Ports): boolean =>
  existsSync(join(folderOf(ports), 'ready'));

/** Starts Auth, Firestore and Functions. With a `dataFolder`, their data outlasts a restart. */
export const startEmulators = async (
  ports: Ports,
  dataFolder?: string,
): Promise<Shutdown> => {
  requireEmulatorTools();
  for (const port of Object.values(ports)) {
    await requireFreePort(port);
  }
  console.log('Starting the Firebase emulators…');
  const folder = folderOf(ports);
  const env = await prepareWorkspace(folder, ports);
  const log = openSync(logFileOf(ports), 'w');
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      HOLD_OPEN,
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      ...(dataFolder ? [`--import=${dataFolder}`, '--export-on-exit'] : []),
    ],
    {cwd: folder, env, detached: true, stdio: ['pipe', log, log]},
  );
  let running = true;
  const ended = once(cli, 'exit').then(() => {
    running = false;
  });
  while (!isReady(ports)) {
    if (!running) {
      throw new PlainError(
        `The emulators did not start. See ${logFileOf(ports)}.`,
      );
    }
    await sleep(100);
  }
  return () => {
    cli.stdin?.end();
    return ended;
  };
};

const askTestHub = (path: string, method: string): Promise<boolean> =>
  fetch(`http://${HOST}:${TEST_PORTS.hub}/${path}`, {method}).then(
    response => response.ok,
    () => false,
  );

/** Starts the tests' emulators, or brings the ones that this checkout has running up to date. */
export const ensureTestEmulators = async (): Promise<Shutdown> => {
  if (!isReady(TEST_PORTS) || !(await askTestHub('emulators', 'GET'))) {
    return startEmulators(TEST_PORTS);
  }
  if (await bundleFunctions(folderOf(TEST_PORTS))) {
    // Switching the triggers back on loads the functions anew.
    await askTestHub('functions/disableBackgroundTriggers', 'PUT');
    await askTestHub('functions/enableBackgroundTriggers', 'PUT');
  }
  return async () => {};
};
