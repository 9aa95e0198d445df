import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {deleteApp, initializeApp} from 'firebase/app';
import {
  collection,
  collectionGroup,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setLogLevel,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import {readFileSync} from 'node:fs';
import {SERVER_TIME, WORLD} from './world';

const defined = fields =>
  Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );

const batchOf = (db, documents) => {
  const batch = writeBatch(db);
  for (const [path, fields] of Object.entries(documents)) {
    if (fields) {
      batch.set(doc(db, path), defined(fields));
    } else {
      batch.delete(doc(db, path));
    }
  }
  return batch;
};

const perform = (db, by, {get, list, equal = {}, write = {}, account = {}}) => {
  if (get) {
    return getDoc(doc(db, get));
  }
  if (list) {
    const from = list === 'comments' ? collectionGroup : collection;
    const filters = Object.keys(equal).map(key => where(key, '==', equal[key]));
    return getDocs(query(from(db, list), ...filters));
  }
  const batch = batchOf(db, write);
  if (by && account) {
    batch.update(
      doc(db, 'users', by),
      defined({syncedAt: SERVER_TIME, ...account}),
    );
  }
  return batch.commit();
};

/**
 * `allows` tells whether the rules let a request through. A request is a `get`, a `list` with
 * `equal` fields, or a batch to `write` (null deletes) that also touches the caller's `account`
 * unless that is null. It is made `by` "rider" unless it says otherwise, in the world as `given`
 * changes it.
 */
export const openJudge = async (
  projectId,
  rules = readFileSync('firestore.rules', 'utf8'),
) => {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: {rules},
  });
  await environment.clearFirestore();
  const {host, port} = environment.emulators.firestore;
  const clients = new Map();
  // The lite SDK, as on a phone. With the token "owner" the emulator applies no rules.
  const clientOf = by => {
    if (!clients.has(by)) {
      const db = getFirestore(initializeApp({projectId}, `${projectId}/${by}`));
      const token = by === 'owner' ? by : {sub: by, email: `${by}@example.com`};
      connectFirestoreEmulator(db, host, port, {mockUserToken: by && token});
      clients.set(by, db);
    }
    return clients.get(by);
  };
  let present = {};

  const arrange = async given => {
    const wanted = {...WORLD, ...given};
    const differing = Object.keys({...present, ...wanted})
      .filter(path => present[path] !== wanted[path])
      .map(path => [path, wanted[path]]);
    if (differing.length > 0) {
      await batchOf(clientOf('owner'), Object.fromEntries(differing)).commit();
    }
    present = wanted;
  };

  const allows = async ({by = 'rider', given, ...request}) => {
    await arrange(given);
    try {
      await perform(clientOf(by), by, request);
    } catch (error) {
      if (error.code === 'permission-denied') {
        return false;
      }
      throw error;
    }
    if (!request.get && !request.list) {
      for (const path of [`users/${by}`, ...Object.keys(request.write ?? {})]) {
        present[path] = 'overwritten';
      }
    }
    return true;
  };

  return {
    allows,
    /** The names of those requests that are allowed. */
    allowedAmong: async requests => {
      const names = [];
      for (const [name, request] of Object.entries(requests)) {
        names.push(...((await allows(request)) ? [name] : []));
      }
      return names;
    },
    close: () =>
      Promise.all([...clients.values()].map(({app}) => deleteApp(app))),
  };
};
