import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  sql,
} from 'drizzle-orm';
import type {DayRange} from '../training/days';
import {fingerprintIn} from '../training/fingerprints';
import type {LoggedSession} from '../training/sameSession';
import {importedSessions, imports} from './schema/imports';
import {sessions} from './schema/records';
import {outbox} from './schema/sync';
import {deleteSessions, ofHorseIn} from './sessions';
import {inSlices} from './sqlite/slices';
import type {Db} from './Store';
import {idsOf} from './sync/outbox';

export type PastImport = typeof imports.$inferSelect & {sessionCount: number};

/** `importId` is null for a session that was not imported on this phone. */
export type KnownSession = LoggedSession & {
  id: string;
  importId: string | null;
};

const LISTED_IMPORTS = 20;

export const getKnownSessions = (
  db: Db,
  horseId: string,
  range: DayRange,
): Promise<KnownSession[]> =>
  db
    .select({
      id: sessions.id,
      startAt: sessions.startAt,
      day: sessions.day,
      durationSec: sessions.durationSec,
      distanceM: sessions.distanceM,
      discipline: sessions.discipline,
      recorded: isNotNull(sessions.samplesRevision).mapWith(Boolean),
      importId: importedSessions.importId,
    })
    .from(sessions)
    .leftJoin(importedSessions, eq(importedSessions.sessionId, sessions.id))
    .where(ofHorseIn(horseId, range));

export const addToImport = (
  db: Db,
  importId: string,
  sessionIds: string[],
): Promise<void> =>
  inSlices(sessionIds, slice =>
    db.insert(importedSessions).values(
      slice.map(sessionId => ({
        sessionId,
        importId,
        fingerprint: fingerprintIn(sessionId),
      })),
    ),
  );

/** Notes that one file of an import made these sessions. */
export const noteImportedFile = async (
  db: Db,
  {importId, horseId}: {importId: string; horseId: string},
  fileName: string,
  sessionIds: string[],
): Promise<void> => {
  await db
    .insert(imports)
    .values({
      id: importId,
      horseId,
      importedAt: db.now(),
      firstFileName: fileName,
      fileCount: 1,
    })
    .onConflictDoUpdate({
      target: imports.id,
      set: {fileCount: sql`${imports.fileCount} + 1`},
    });
  await addToImport(db, importId, sessionIds);
};

/** Those of the ids that are of sessions imported on this phone. */
export const getImportedAmong = async (
  db: Db,
  ids: string[],
): Promise<Set<string>> => {
  const id = importedSessions.sessionId;
  return new Set(
    idsOf(await db.select({id}).from(importedSessions).where(inArray(id, ids))),
  );
};

/** The latest imports that still have sessions, newest first. */
export const getPastImports = (db: Db): Promise<PastImport[]> =>
  db
    .select({...getTableColumns(imports), sessionCount: count()})
    .from(imports)
    .innerJoin(importedSessions, eq(importedSessions.importId, imports.id))
    .groupBy(imports.id)
    .orderBy(desc(imports.importedAt))
    .limit(LISTED_IMPORTS);

/** Deletes the sessions that an import added, and no others. */
export const undoImport = async (db: Db, importId: string): Promise<void> => {
  const added = await db
    .select({id: sessions.id, horseId: sessions.horseId})
    .from(importedSessions)
    .innerJoin(sessions, eq(sessions.id, importedSessions.sessionId))
    .where(eq(importedSessions.importId, importId));
  await deleteSessions(db, added);
  await inSlices(idsOf(added), ids =>
    db
      .update(outbox)
      .set({undone: true})
      .where(and(eq(outbox.type, 'session'), inArray(outbox.id, ids))),
  );
  await db.delete(imports).where(eq(imports.id, importId));
};
