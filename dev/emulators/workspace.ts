import {build} from 'esbuild';
import {copyFile, mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {ROOT} from '../node/folders';
import {HOST} from './addresses';
import type {Ports} from './addresses';
import {localIdentity} from './environment';

const writeJson = async (file: string, value: object): Promise<void> => {
  await mkdir(dirname(file), {recursive: true});
  await writeFile(file, JSON.stringify(value, null, 2));
};

const configFor = (ports: Ports): object => {
  const at = (port: number): object => ({host: HOST, port});
  return {
    firestore: {rules: join(ROOT, 'firestore.rules')},
    functions: {source: 'functions', runtime: 'nodejs22'},
    emulators: {
      auth: at(ports.auth),
      firestore: {...at(ports.firestore), websocketPort: ports.websocket},
      functions: at(ports.functions),
      hub: at(ports.hub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: {enabled: false},
      // The rules tests use projects of their own, which set off no triggers.
      singleProjectMode: false,
    },
  };
};

/** Bundles the Cloud Functions' dev entry, and tells whether the bundle changed. */
export const bundleFunctions = async (folder: string): Promise<boolean> => {
  const outfile = join(folder, 'functions/lib/index.js');
  const before = await readFile(outfile, 'utf8').catch(() => null);
  await build({
    entryPoints: [join(ROOT, 'dev/functions/index.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  return before !== (await readFile(outfile, 'utf8'));
};

/** Fills a folder with all that the Firebase CLI reads, and gives the environment to run it in. */
export const prepareWorkspace = async (
  folder: string,
  ports: Ports,
): Promise<NodeJS.ProcessEnv> => {
  await rm(folder, {recursive: true, force: true});
  await writeJson(join(folder, 'firebase.json'), configFor(ports));
  await bundleFunctions(folder);
  await copyFile(
    join(ROOT, 'functions/package.json'),
    join(folder, 'functions/package.json'),
  );
  // The CLI fetches no news while it believes its own are fresh.
  await writeJson(join(folder, 'configstore/firebase-tools.json'), {
    motd: {fetched: Date.now()},
    usage: false,
  });
  // Each hub writes a file of one name here. The path is short, since it holds sockets too.
  const temporary = join(tmpdir(), `canterline-${ports.hub}`);
  await mkdir(temporary, {recursive: true});

  return {
    ...process.env,
    TMPDIR: temporary,
    JAVA_TOOL_OPTIONS: '-Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    // The rest keeps the CLI from calling any other host.
    ...localIdentity(ports),
    VSCODE_WEBHOOK_PORT: String(ports.hub),
    XDG_CONFIG_HOME: folder,
    NO_UPDATE_NOTIFIER: '1',
    CI: 'true',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  };
};
