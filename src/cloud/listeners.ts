import type {FirebaseApp} from 'firebase/app';
import {
  collection,
  collectionGroup,
  disableNetwork,
  doc,
  enableNetwork,
  getFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  setLogLevel,
  Timestamp,
  where,
} from 'firebase/firestore';
import {COLLECTIONS} from './documents';
import type {Server} from './Server';
import {snapshotReader} from './snapshots';

const documentOf = snapshotReader({Timestamp});

const LATEST = [
  where('syncedAt', '>=', new Timestamp(0, 0)),
  orderBy('syncedAt', 'desc'),
  limit(1),
];

/** The one use of the full SDK, whose reads and writes neither fail nor finish offline. */
export const listenersOf = (
  app: FirebaseApp,
): Pick<Server, 'listen' | 'wakeListeners'> => {
  // It logs an error at each outage, and for a rider no signal is ordinary.
  setLogLevel('silent');
  const firestore = getFirestore(app);
  return {
    listen: (watched, onChange, onEnd) => {
      if ('path' in watched) {
        return onSnapshot(
          doc(firestore, watched.path),
          found => onChange(found.exists() ? [documentOf(found)] : []),
          onEnd,
        );
      }
      const {type, equal} = 'whole' in watched ? watched.whole : watched.latest;
      const from = type === 'comment' ? collectionGroup : collection;
      return onSnapshot(
        query(
          from(firestore, COLLECTIONS[type]),
          ...Object.keys(equal).map(field => where(field, '==', equal[field])),
          ...('whole' in watched ? [] : LATEST),
        ),
        ({docs}) => onChange(docs.map(documentOf)),
        onEnd,
      );
    },
    wakeListeners: () =>
      disableNetwork(firestore).then(() => enableNetwork(firestore)),
  };
};
