import {strToU8} from 'fflate';
import {parse, v4 as uuid, v5 as hash} from 'uuid';
import type {Draft} from './records/fields';
import type {Session} from './records/session';

export type SessionContent = Omit<Draft<Session>, 'id'>;

const NAMESPACE = parse('aa91282e-9f80-4a0c-bb45-612be5de3167');
const HALF_AN_ID = 18;

/** The same on every phone for the same ride or row, and different after any edit or trim. */
export const fingerprintOf = (session: SessionContent): string => {
  const content = JSON.stringify([
    session.horseId,
    session.source,
    session.startAt,
    session.durationSec,
    session.distanceM,
    session.maxSpeedKmh,
    session.avgHr,
    session.maxHr,
    session.recoveryHr,
    session.discipline,
    session.kind,
    session.effort,
    Object.entries(session.ratings).sort(),
    session.notes,
  ]);
  return fingerprintIn(hash(strToU8(content), NAMESPACE));
};

/** Half random, so that no two copies share an id, and half what the session was when imported. */
export const newImportedId = (fingerprint: string): string =>
  uuid().slice(0, HALF_AN_ID) + fingerprint;

/** Matches no other unless the id is of an imported session. */
export const fingerprintIn = (id: string): string => id.slice(HALF_AN_ID);
