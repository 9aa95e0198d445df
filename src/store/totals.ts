import {eq} from 'drizzle-orm';
import type {Day} from '../training/days';
import {sessions} from './schema/records';
import {findSessions} from './sessions';
import type {Db} from './Store';

/** Null for a horse with no sessions. */
export const getLastTrainingDay = async (
  db: Db,
  horseId: string,
): Promise<Day | null> =>
  (await findSessions(db, eq(sessions.horseId, horseId), 1))[0]?.day ?? null;
