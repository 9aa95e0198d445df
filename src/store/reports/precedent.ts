import {eq} from 'drizzle-orm';
import type {Discipline} from '../../training/disciplines';
import type {Plan} from '../../training/records/plan';
import type {Session} from '../../training/records/session';
import {getPlan} from '../plans';
import {sessions} from '../schema/records';
import {findSessions} from '../sessions';
import type {Db} from '../Store';

/** How far back to look for a session that was entered in the same way. */
const RECENT_SESSIONS = 10;

export type Precedent = {plan: Plan | null; last: Session | null};

/** What a new manual entry starts from: its plan, and the horse's last typed session. */
export const getPrecedent = async (
  db: Db,
  horseId: string,
  planId: string | null,
): Promise<Precedent> => {
  const plan = planId === null ? null : await getPlan(db, planId);
  const recent = await findSessions(
    db,
    eq(sessions.horseId, horseId),
    RECENT_SESSIONS,
  );
  const typed = recent
    .filter(({source}) => source === 'manual')
    .sort((a, b) => b.updatedAt - a.updatedAt);
  return {plan, last: typed.at(0) ?? recent.at(0) ?? null};
};

export const getLastRecordedDiscipline = async (
  db: Db,
  horseId: string,
): Promise<Discipline | null> =>
  (await findSessions(db, eq(sessions.horseId, horseId), RECENT_SESSIONS)).find(
    ({source}) => source === 'gps',
  )?.discipline ?? null;
