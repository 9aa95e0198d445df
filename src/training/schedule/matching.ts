import {daysBetween, shiftDay} from '../days';
import type {DayRange} from '../days';
import type {Plan} from '../records/plan';
import type {Session} from '../records/session';

const MINUTES_PER_DAY = 1440;
const LINK_WITHIN_DAYS = 6;

/** The days whose sessions are offered for a plan. */
export const linkWindow = ({day}: Plan): DayRange => ({
  from: shiftDay(day, -LINK_WITHIN_DAYS),
  to: shiftDay(day, LINK_WITHIN_DAYS),
});

/** Lower is closer. The day outweighs the discipline, which outweighs the duration. */
const mismatch = (plan: Plan, session: Session): number =>
  2 * Math.abs(daysBetween(plan.day, session.day)) +
  Number(plan.discipline !== session.discipline) +
  Math.abs(plan.plannedMin - session.durationSec / 60) / MINUTES_PER_DAY;

/** The plan that a session most likely fulfils. */
export const closestPlan = (
  plans: Plan[],
  session: Session,
): Plan | undefined =>
  [...plans].sort((a, b) => mismatch(a, session) - mismatch(b, session))[0];

/** The sessions, with the one that most likely fulfils the plan first. */
export const closestFirst = <T extends Session>(
  sessions: T[],
  plan: Plan,
): T[] => [...sessions].sort((a, b) => mismatch(plan, a) - mismatch(plan, b));
