import {setTimeout as pause} from 'node:timers/promises';
import {TEST_PASSWORD} from '../../../dev/logins';
import {connectCloud} from '../../../src/cloud/Cloud';
import {newClient} from '../../support/clients';
import {admin, newRider} from '../../support/riders';

export const db = admin.firestore;
export const DAY = 86_400_000;

/** A fresh account, signed in, whose `call` reaches the functions as the app does. */
export const signedIn = async options => {
  const rider = await newRider(options);
  const {auth, call} = connectCloud(newClient());
  await auth.signIn(rider.email, TEST_PASSWORD);
  const horseIds = rider.logs.map(({horse}) => horse.id);
  return {...rider, call, horseIds, horseId: horseIds[0]};
};

export const newOwner = options =>
  signedIn({premium: true, displayName: 'Owner', ...options});

export const newViewer = options =>
  signedIn({horses: [], displayName: 'Viewer', ...options});

/** Invites and joins. Resolves to the share's id. */
export const admit = async (owner, viewer, horseId = owner.horseId) => {
  const {code} = await owner.call('createInvite', {horseId});
  await viewer.call('joinShare', {code});
  return `${horseId}_${viewer.id}`;
};

export const read = async path => (await db.doc(path).get()).data();

export const find = async (collection, field, value) =>
  (await db.collection(collection).where(field, '==', value).get()).docs.map(
    found => ({id: found.id, ...found.data()}),
  );

/** Resolves to the reason with which a call is refused. */
export const reasonOf = call =>
  call.then(
    () => 'allowed',
    error => error.reason ?? error,
  );

/** Waits for a trigger to make the expectations hold. */
export const eventually = async (check, deadline = Date.now() + 40_000) => {
  try {
    await check();
  } catch (error) {
    if (Date.now() > deadline) {
      throw error;
    }
    await pause(50);
    await eventually(check, deadline);
  }
};
