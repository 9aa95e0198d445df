import {TEST_PORTS} from '../../dev/node/ports';
import {adminOf} from '../../dev/server/admin';

/** The tests' emulators, with the server's rights. */
export const admin = adminOf(TEST_PORTS);

export const onServer = async path =>
  (await admin.firestore.doc(path).get()).data();

export const allOnServer = async (collection, field, value) => {
  const {docs} = await admin.firestore
    .collection(collection)
    .where(field, '==', value)
    .get();
  return docs.map(found => ({id: found.id, ...found.data()}));
};
