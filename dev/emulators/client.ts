import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth} from 'firebase/auth';
import type {Auth, Persistence} from 'firebase/auth';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';
import {HOST, PROJECT_ID} from './addresses';
import type {Ports} from './addresses';

type Options = {
  ports: Ports;
  host?: string;
  /** Where the sign-in is kept. Without it, in memory. */
  persistence?: Persistence;
  /** Tells apart several phones in one process. */
  name?: string;
};

/** The `Auth` of a Firebase app whose every service is an emulator. Hand it to `connectCloud`. */
export const emulatedAuth = ({
  ports,
  host = HOST,
  persistence,
  name,
}: Options): Auth => {
  const app = initializeApp({projectId: PROJECT_ID, apiKey: 'unused'}, name);
  const auth = initializeAuth(app, {persistence});
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  full.connectFirestoreEmulator(full.getFirestore(app), host, ports.firestore);
  lite.connectFirestoreEmulator(lite.getFirestore(app), host, ports.firestore);
  connectFunctionsEmulator(getFunctions(app), host, ports.functions);
  return auth;
};
