import {and, eq, getTableColumns, inArray, notExists} from 'drizzle-orm';
import {
  fingerprintIn,
  fingerprintOf,
  newImportedId,
} from '../training/fingerprints';
import type {Session} from '../training/records/session';
import type {PackedSamples} from '../training/samples';
import {addToImport} from './imports';
import {linkPlan} from './planChanges';
import {getPackedSamples} from './samples';
import {importedSessions, spares} from './schema/imports';
import {comments, plans, samples, sessions} from './schema/records';
import {outbox} from './schema/sync';
import {saveSession} from './sessions';
import {inSlices} from './sqlite/slices';
import type {Db} from './Store';
import {dropChanges, idsOf} from './sync/outbox';
import {removeRecords} from './sync/removals';

type Spare = typeof spares.$inferSelect;
type Copy = Omit<Spare, 'twinId'>;

/** Imported here and not yet on the server, with no plan or comment that hangs on them. */
const getLooseCopies = (db: Db, fingerprints: string[]): Promise<Copy[]> =>
  db
    .select({
      id: importedSessions.sessionId,
      importId: importedSessions.importId,
      session: getTableColumns(sessions),
      track: samples.track,
      heart: samples.heart,
    })
    .from(importedSessions)
    .innerJoin(sessions, eq(sessions.id, importedSessions.sessionId))
    .innerJoin(
      outbox,
      and(eq(outbox.type, 'session'), eq(outbox.id, sessions.id)),
    )
    .leftJoin(samples, eq(samples.sessionId, sessions.id))
    .where(
      and(
        inArray(importedSessions.fingerprint, fingerprints),
        eq(outbox.baseAt, 0),
        ...[plans, comments].map(table =>
          notExists(
            db.select().from(table).where(eq(table.sessionId, sessions.id)),
          ),
        ),
      ),
    );

/** A copy has nothing of its own if it is what its twin was when imported, or is now. */
const addsNothingTo = (twin: Session, {session}: Copy): boolean =>
  fingerprintIn(session.id) === fingerprintIn(twin.id) &&
  (fingerprintOf(session) === fingerprintIn(twin.id) ||
    fingerprintOf(session) === fingerprintOf(twin));

/** Each session that another phone imported first takes the place of one copy here. */
export const setCopiesAside = (db: Db, arrivals: Session[]): Promise<void> =>
  inSlices(arrivals, async slice => {
    const loose = await getLooseCopies(db, idsOf(slice).map(fingerprintIn));
    const aside = slice.flatMap((twin): Spare[] => {
      const index = loose.findIndex(copy => addsNothingTo(twin, copy));
      return index < 0 ? [] : [{...loose.splice(index, 1)[0], twinId: twin.id}];
    });
    if (aside.length > 0) {
      await db.insert(spares).values(aside);
      await dropChanges(db, 'session', idsOf(aside));
      await removeRecords(db, 'session', idsOf(aside));
    }
  });

/** The twin with all its edits, but for a trim whose samples never reached this phone. */
const successorOf = async (
  db: Db,
  twin: Session,
  {session, track, heart}: Spare,
): Promise<[Session, PackedSamples | null]> => {
  const fetched = await getPackedSamples(db, twin);
  if (fetched || !track || !heart) {
    return [twin, fetched];
  }
  const {discipline, kind, effort, ratings, notes} = twin;
  return [
    twin.durationSec === session.durationSec
      ? twin
      : {...session, discipline, kind, effort, ratings, notes},
    {track, heart},
  ];
};

/** Before another phone's undo takes these sessions, gives this phone's imports their own again. */
export const restoreSpares = async (
  db: Db,
  twinIds: string[],
): Promise<void> => {
  const orphans = await db
    .select({spare: spares, twin: sessions})
    .from(spares)
    .innerJoin(sessions, eq(sessions.id, spares.twinId))
    .where(inArray(spares.twinId, twinIds));
  for (const {spare, twin} of orphans) {
    const [session, packed] = await successorOf(db, twin, spare);
    const id = newImportedId(fingerprintIn(spare.id));
    await saveSession(db, {...session, id}, packed ?? undefined);
    await addToImport(db, spare.importId, [id]);
    await dropChanges(db, 'session', [twin.id]);
    const plan = await db
      .select()
      .from(plans)
      .where(eq(plans.sessionId, twin.id))
      .get();
    if (plan) {
      await linkPlan(db, plan.id, id);
    }
  }
};
