import {and, eq} from 'drizzle-orm';
import type {Day} from '../../training/days';
import type {Discipline} from '../../training/disciplines';
import {insightWindow, summariseAspects} from '../../training/insights/aspects';
import {rankAspects} from '../../training/insights/ranking';
import type {Ranking} from '../../training/insights/ranking';
import {workloadOf, workloadWindow} from '../../training/insights/workload';
import type {Workload} from '../../training/insights/workload';
import type {ZoneBasis} from '../../training/zones';
import {sessions} from '../schema/records';
import {ofHorseIn} from '../sessions';
import type {Db} from '../Store';

/** A horse's strengths and development points, in one discipline or in all. */
export const getRanking = async (
  db: Db,
  horseId: string,
  discipline: Discipline | null,
  today: Day,
): Promise<Ranking> => {
  const rated = await db
    .select({ratings: sessions.ratings})
    .from(sessions)
    .where(
      and(
        ofHorseIn(horseId, insightWindow(today)),
        discipline ? eq(sessions.discipline, discipline) : undefined,
      ),
    )
    .orderBy(sessions.day, sessions.startAt, sessions.id);
  return rankAspects(summariseAspects(rated.map(({ratings}) => ratings)));
};

export const getWorkload = async (
  db: Db,
  horseId: string,
  basis: ZoneBasis,
  today: Day,
): Promise<Workload> => {
  const {day, durationSec, effort, bpmSeconds} = sessions;
  const worked = await db
    .select({day, durationSec, effort, bpmSeconds})
    .from(sessions)
    .where(ofHorseIn(horseId, workloadWindow(today)));
  return workloadOf(worked, basis, today);
};
