import type {User} from 'firebase/auth';
import {
  arrayRemove,
  arrayUnion,
  Bytes,
  doc,
  serverTimestamp,
  setDoc,
  writeBatch,
} from 'firebase/firestore/lite';
import type {Firestore} from 'firebase/firestore/lite';
import {pathOf} from './documents';
import type {Fields} from './documents';
import type {Upload} from './Server';

const stamped = (fields: Fields): Fields => ({
  ...fields,
  syncedAt: serverTimestamp(),
});

const withBytes = (fields: Fields): Fields =>
  'bytes' in fields
    ? {...fields, bytes: Bytes.fromUint8Array(fields.bytes as Uint8Array)}
    : fields;

const accountFields = ({profile, addsHorse, removesHorse}: Upload): Fields => ({
  ...profile,
  ...(addsHorse && {horseIds: arrayUnion(addsHorse)}),
  ...(removesHorse && {horseIds: arrayRemove(removesHorse)}),
});

export const bytesIn = (uploads: Upload[]): number =>
  uploads
    .flatMap(({parts = []}) => parts)
    .map(({fields}) => fields?.bytes as Uint8Array | undefined)
    .reduce((sum, bytes) => sum + (bytes?.length ?? 0), 0);

export const writeAccount = (
  firestore: Firestore,
  {uid, email, metadata}: User,
  profile: Fields,
): Promise<void> =>
  setDoc(
    doc(firestore, pathOf('profile', {id: uid})),
    stamped({
      ...profile,
      email,
      createdAt: new Date(metadata.creationTime ?? 0).getTime(),
    }),
  );

export const writeUploads = (
  firestore: Firestore,
  {uid}: User,
  uploads: Upload[],
): Promise<void> => {
  const batch = writeBatch(firestore);
  for (const {document, parts = []} of uploads) {
    if (document) {
      batch.set(doc(firestore, document.path), stamped(document.fields), {
        merge: document.keepsRest,
      });
    }
    for (const {path, fields} of parts) {
      if (fields) {
        batch.set(doc(firestore, path), withBytes(fields));
      } else {
        batch.delete(doc(firestore, path));
      }
    }
  }
  return batch
    .update(
      doc(firestore, pathOf('profile', {id: uid})),
      Object.assign(stamped({}), ...uploads.map(accountFields)),
    )
    .commit();
};
