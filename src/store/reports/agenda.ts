import type {Day, DayRange} from '../../training/days';
import type {LinkedPlan} from '../../training/schedule/planState';
import {getPlans} from '../plans';
import {findSessions, ofHorseIn} from '../sessions';
import type {StoredSession} from '../sessions';
import type {Db} from '../Store';

/** What was planned and what was done over some days. */
export type Agenda = {plans: LinkedPlan[]; sessions: StoredSession[]};

export const agendaOn = (day: Day, {plans, sessions}: Agenda): Agenda => ({
  plans: plans.filter(plan => plan.day === day),
  sessions: sessions.filter(session => session.day === day),
});

/** Newest first. */
export const getSessionsIn = (
  db: Db,
  horseId: string,
  range: DayRange,
): Promise<StoredSession[]> => findSessions(db, ofHorseIn(horseId, range));

/** Oldest first. */
export const getWeekAgenda = async (
  db: Db,
  horseId: string,
  week: DayRange,
): Promise<Agenda & {week: DayRange}> => ({
  week,
  plans: await getPlans(db, horseId, week),
  sessions: (await getSessionsIn(db, horseId, week)).reverse(),
});
