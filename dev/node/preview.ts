import {join} from 'node:path';
import type {InlineConfig} from 'vite';
import {HOST} from '../emulators/addresses';
import type {Ports} from '../emulators/addresses';
import {ensureTestEmulators} from '../emulators/launch';
import type {Shutdown} from '../emulators/launch';
import {CACHE, ROOT} from './folders';
import {DEV_PORTS, requireFreePort, TEST_PORTS} from './ports';

const configFor = ({preview}: Ports): InlineConfig => {
  const address = {host: HOST, port: preview, strictPort: true};
  return {
    configFile: join(ROOT, 'dev/browser/vite.config.mts'),
    server: address,
    preview: address,
    build: {outDir: join(CACHE, `preview-${preview}`)},
  };
};

export const previewUrlOf = ({preview}: Ports): string =>
  `http://${HOST}:${preview}/`;

/** Serves the source, with fast refresh. */
export const serveSource = async (): Promise<Shutdown> => {
  const vite = await import('vite');
  const server = await vite.createServer(configFor(DEV_PORTS));
  await server.listen();
  return () => server.close();
};

/** Serves a production build beside the tests' emulators, for browser tests and benchmarks. */
export const serveBuild = async (): Promise<Shutdown> => {
  await requireFreePort(TEST_PORTS.preview);
  const vite = await import('vite');
  const [stopEmulators] = await Promise.all([
    ensureTestEmulators(),
    vite.build(configFor(TEST_PORTS)),
  ]);
  const server = await vite.preview(configFor(TEST_PORTS));
  return async () => {
    await server.close();
    await stopEmulators();
  };
};
