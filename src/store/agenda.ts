import type {Day, DayRange} from '../training/days';
import type {LinkedPlan} from '../training/schedule/planState';
import {getPlans} from './plans';
import {findSessions} from './sessions';
import type {StoredSession} from './sessions';
import type {Db} from './Store';
import {ofHorseIn} from './totals';

/** What was planned and what was done over some days. */
export type Agenda = {plans: LinkedPlan[]; sessions: StoredSession[]};

export const agendaOn = (day: Day, {plans, sessions}: Agenda): Agenda => ({
  plans: plans.filter(plan => plan.day === day),
  sessions: sessions.filter(session => session.day === day),
});

/** Oldest first. */
export const getWeekAgenda = async (
  db: Db,
  horseId: string,
  week: DayRange,
): Promise<Agenda & {week: DayRange}> => ({
  week,
  plans: await getPlans(db, horseId, week),
  sessions: (await findSessions(db, ofHorseIn(horseId, week))).reverse(),
});
