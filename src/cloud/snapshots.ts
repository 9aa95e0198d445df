import type {Fields} from './documents';
import type {ServerDocument} from './Server';

type Moment = {seconds: number; nanoseconds: number};

type Snapshot = {id: string; ref: {path: string}; data(): Fields};

/** The full SDK and the lite one each have classes of their own. */
type Classes = {
  Timestamp: new (seconds: number, nanoseconds: number) => Moment;
};

const microsecondsOf = ({seconds, nanoseconds}: Moment): number =>
  seconds * 1e6 + Math.floor(nanoseconds / 1000);

export const snapshotReader =
  ({Timestamp}: Classes) =>
  (snapshot: Snapshot): ServerDocument => {
    const fields = snapshot.data();
    const {syncedAt, premiumUntil} = fields;
    if (premiumUntil instanceof Timestamp) {
      fields.premiumUntil = Math.floor(microsecondsOf(premiumUntil) / 1000);
    }
    return {
      id: snapshot.id,
      path: snapshot.ref.path,
      fields,
      syncedAt: syncedAt instanceof Timestamp ? microsecondsOf(syncedAt) : 0,
    };
  };
