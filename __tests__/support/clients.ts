import {deleteApp, getApps} from 'firebase/app';
import {randomUUID} from 'node:crypto';
import {emulatedAuth} from '../../dev/emulators/client';
import {TEST_PORTS} from '../../dev/node/ports';

/** The `Auth` of one more phone, signed out, that talks to the tests' emulators. */
export const newClient = () =>
  emulatedAuth({ports: TEST_PORTS, name: randomUUID()});

export const closeClients = () => Promise.all(getApps().map(deleteApp));
