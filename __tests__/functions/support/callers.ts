import {TEST_PASSWORD} from '../../../dev/logins';
import {connectCloud} from '../../../src/cloud/Cloud';
import {newClient} from '../../support/clients';
import {newRider} from '../../support/riders';
import {admin} from '../../support/server';

export const db = admin.firestore;
export const DAY = 86_400_000;

/** A fresh account, signed in, whose `call` reaches the functions as the app does. */
const signedIn = async options => {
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

/** Resolves to the reason with which a call is refused. */
export const reasonOf = call =>
  call.then(
    () => 'allowed',
    error => error.reason ?? error,
  );
