import {once} from 'node:events';
import {createServer} from 'node:net';
import {PlainError} from '../../src/training/PlainError';
import {DEFAULT_PORT, HOST, portsFrom} from '../emulators/addresses';

const FIRST_PORT = Number(process.env.CANTERLINE_PORT || DEFAULT_PORT);

export const DEV_PORTS = portsFrom(FIRST_PORT);

/** Apart from the others, so that tests can run beside `npm run dev`. */
export const TEST_PORTS = portsFrom(FIRST_PORT + 10);

export const requireFreePort = async (port: number): Promise<void> => {
  const probe = createServer();
  try {
    await once(probe.listen(port, HOST), 'listening');
  } catch (error) {
    throw new PlainError(
      `Port ${port} is not free. Stop what uses it, or set CANTERLINE_PORT to the first of 20 free ports.`,
      error,
    );
  }
  await once(probe.close(), 'close');
};
