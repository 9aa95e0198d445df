import {asNewcomer} from '../../formats/FoundSession';
import type {FoundSession} from '../../formats/FoundSession';
import type {Progress} from '../../formats/Progress';
import {getKnownSessions, noteImportedFile} from '../../store/imports';
import type {KnownSession} from '../../store/imports';
import {saveRecords} from '../../store/records';
import {getSession, saveSession} from '../../store/sessions';
import {inSlices} from '../../store/sqlite/slices';
import type {Db} from '../../store/Store';
import {isOwnLogArriving} from '../../store/sync/arrivals';
import {shiftDay} from '../../training/days';
import type {Discipline} from '../../training/disciplines';
import {fingerprintOf, newImportedId} from '../../training/fingerprints';
import type {SessionContent} from '../../training/fingerprints';
import {PlainError} from '../../training/PlainError';
import type {Draft} from '../../training/records/fields';
import {typedFigures} from '../../training/records/session';
import type {Figures, Session} from '../../training/records/session';
import {twinFinder} from '../../training/sameSession';
import type {LoggedSession} from '../../training/sameSession';

/** `discipline` is for the sessions whose file names none. */
export type Destination = {horseId: string; discipline: Discipline};

/** `sessionId` is the session that a file of one session became, or repeats. */
export type Tally = {added: number; repeated: number; sessionId?: string};

export const checkLogIsWhole = async (db: Db): Promise<void> => {
  if (await isOwnLogArriving(db)) {
    throw new PlainError(
      'Your log has not finished downloading, so sessions could end up in it twice. Import this file once it has.',
    );
  }
};

const loggedAround = async (
  db: Db,
  horseId: string,
  found: FoundSession[],
): Promise<KnownSession[]> => {
  const days = found.map(({start}) => start.day).sort();
  return days.length === 0
    ? []
    : getKnownSessions(db, horseId, {
        from: shiftDay(days[0], -2),
        to: shiftDay(days[days.length - 1], 2),
      });
};

/** What saving these files in turn would do. Writes nothing. */
export const tallyFound = async (
  db: Db,
  horseId: string,
  files: FoundSession[][],
): Promise<Tally[]> => {
  let earlier: LoggedSession[] = [];
  const tallies: Tally[] = [];
  for (const found of files) {
    const twinOf = twinFinder(
      earlier.concat(await loggedAround(db, horseId, found)),
    );
    const fresh = found.map(asNewcomer).filter(newcomer => !twinOf(newcomer));
    earlier = earlier.concat(fresh);
    tallies.push({added: fresh.length, repeated: found.length - fresh.length});
  }
  return tallies;
};

const draftOf = (found: FoundSession, to: Destination): Draft<Session> => {
  const content: SessionContent = {
    horseId: to.horseId,
    source: found.samples ? 'gps' : 'manual',
    discipline: found.discipline ?? to.discipline,
    samplesRevision: null,
    ...found.start,
    ...found.figures,
    ...found.remarks,
  };
  return {...content, id: newImportedId(fingerprintOf(content))};
};

/** A row's distance stands where the ride has none, or where the rider corrected it before an export. */
const typedDistance = (ride: Figures, row: Figures): Partial<Figures> => {
  const {distanceM, avgSpeedKmh} = typedFigures(
    ride.durationSec,
    row.distanceM,
  );
  const exported =
    row.maxSpeedKmh !== null && row.durationSec === ride.durationSec;
  const stands =
    distanceM !== null &&
    (ride.distanceM === null ||
      (exported && Math.abs(distanceM - ride.distanceM) > 1));
  return stands ? {distanceM, avgSpeedKmh} : {};
};

/** A ride and its row in one import make one session: the ride's figures, the row's words. */
const describeRide = async (
  db: Db,
  sessionId: string,
  {discipline, remarks, figures}: FoundSession,
): Promise<void> => {
  const ride = await getSession(db, sessionId);
  if (ride) {
    await saveSession(db, {
      ...ride,
      ...typedDistance(ride, figures),
      ...remarks,
      discipline: discipline ?? ride.discipline,
    });
  }
};

/** Adds the sessions of one file that the horse's log lacks. */
export const saveFound = async (
  db: Db,
  to: Destination & {importId: string},
  fileName: string,
  found: FoundSession[],
  progress: Progress,
): Promise<Tally> => {
  const twinOf = twinFinder(await loggedAround(db, to.horseId, found));
  const added: string[] = [];
  const repeated: string[] = [];
  await inSlices(found, async slice => {
    await progress((added.length + repeated.length) / found.length);
    const typed: Draft<Session>[] = [];
    for (const session of slice) {
      const twin = twinOf(asNewcomer(session));
      if (twin) {
        repeated.push(twin.id);
        if (
          twin.importId === to.importId &&
          twin.recorded &&
          !session.samples
        ) {
          await describeRide(db, twin.id, session);
        }
        continue;
      }
      const draft = draftOf(session, to);
      added.push(draft.id);
      if (session.samples) {
        await saveSession(db, draft, session.samples);
      } else {
        typed.push(draft);
      }
    }
    await saveRecords(db, 'session', typed);
  });
  if (added.length > 0) {
    await noteImportedFile(db, to, fileName, added);
  }
  const sessionId = found.length === 1 ? (added[0] ?? repeated[0]) : undefined;
  return {added: added.length, repeated: repeated.length, sessionId};
};
