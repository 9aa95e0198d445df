import {and, eq, isNotNull, min, or} from 'drizzle-orm';
import {LOAD_DAYS} from '../../training/analysis/load';
import type {LoadSession} from '../../training/analysis/load';
import {SEASON_DAYS} from '../../training/analysis/trends';
import {daysUpTo} from '../../training/days';
import type {Day} from '../../training/days';
import type {Session} from '../../training/records/session';
import {sessions} from '../schema/records';
import {ofHorseIn} from '../sessions';
import type {Db} from '../Store';

export type TrendFigure = 'v140Kmh' | 'v200Kmh' | 'recoveryHr';

export type FitnessRecords = {
  /** The season's rides that have a figure to follow, oldest first. */
  season: Pick<Session, 'day' | TrendFigure>[];
  /** The sessions that load is made of. */
  recent: LoadSession[];
  /** The day of the horse's first session. */
  firstDay: Day | null;
};

export const getFitnessRecords = async (
  db: Db,
  horseId: string,
  today: Day,
): Promise<FitnessRecords> => {
  const {day, v140Kmh, v200Kmh, recoveryHr} = sessions;
  const {durationSec, effort, discipline, kind} = sessions;
  const measured = or(...[v140Kmh, v200Kmh, recoveryHr].map(isNotNull));

  const season = await db
    .select({day, v140Kmh, v200Kmh, recoveryHr})
    .from(sessions)
    .where(and(ofHorseIn(horseId, daysUpTo(today, SEASON_DAYS)), measured))
    .orderBy(day, sessions.startAt);
  const recent = await db
    .select({day, durationSec, effort, discipline, kind})
    .from(sessions)
    .where(ofHorseIn(horseId, daysUpTo(today, LOAD_DAYS)));
  const [{firstDay}] = await db
    .select({firstDay: min(day)})
    .from(sessions)
    .where(eq(sessions.horseId, horseId));
  return {season, recent, firstDay};
};
