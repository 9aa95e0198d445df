import {HOST, PROJECT_ID} from './addresses';
import type {Ports} from './addresses';

/** Without these, Google's libraries ask a cloud metadata address who they are. */
export const localIdentity = (ports: Ports): Record<string, string> => ({
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${HOST}:${ports.hub}`,
});

/** Points firebase-admin and rules-unit-testing, in this process, at the emulators. */
export const pointAtEmulators = (ports: Ports): void => {
  Object.assign(process.env, localIdentity(ports), {
    FIREBASE_CONFIG: JSON.stringify({projectId: PROJECT_ID}),
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  });
};
