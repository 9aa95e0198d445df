import {getApps, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import type {Auth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {Firestore} from 'firebase-admin/firestore';
import type {Ports} from '../emulators/addresses';
import {pointAtEmulators} from '../emulators/environment';

/** The emulators with the server's rights, which no rule limits. */
export type Admin = {auth: Auth; firestore: Firestore};

export const adminOf = (ports: Ports): Admin => {
  pointAtEmulators(ports);
  const app = getApps()[0] ?? initializeApp();
  return {auth: getAuth(app), firestore: getFirestore(app)};
};
