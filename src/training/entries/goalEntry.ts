import {z} from 'zod';
import {monthOf, weekOf} from '../days';
import type {Day} from '../days';
import {aspectsOf} from '../disciplines';
import {targetPerShown} from '../goals/words';
import {goalSchema, isPerWeek} from '../records/goal';
import type {Goal, GoalPeriod} from '../records/goal';
import type {Units} from '../records/profile';
import {readConverted, showNumber} from '../typedNumbers';

/** A goal as its form holds it. Until the rider chooses a period and a start, they follow the type. */
export type GoalEntry = Pick<
  Goal,
  'type' | 'aspect' | 'discipline' | 'deadline'
> & {target: string; period: GoalPeriod | null; startDay: Day | null};

export type GoalChoices = Pick<
  Goal,
  'type' | 'period' | 'aspect' | 'discipline' | 'startDay' | 'deadline'
>;

/** What the form does not decide. A new goal has no target yet. */
type GoalBase = Omit<Goal, keyof GoalEntry> & {target?: number};

export const BLANK_GOAL_ENTRY: GoalEntry = {
  type: 'sessionsPerWeek',
  target: '',
  period: null,
  aspect: null,
  discipline: null,
  startDay: null,
  deadline: null,
};

export const goalEntryOf = (goal: Goal, units: Units): GoalEntry => ({
  type: goal.type,
  target: showNumber(goal.target / targetPerShown(goal, units)),
  period: goal.period,
  aspect: goal.aspect,
  discipline: goal.discipline,
  startDay: goal.startDay,
  deadline: goal.deadline,
});

const periodOf = ({type, period}: GoalEntry): GoalPeriod => {
  if (isPerWeek(type)) {
    return 'week';
  }
  return period ?? (type === 'distanceKm' ? 'month' : 'total');
};

/** The entry's choices, made to fit each other. A goal set midweek counts the whole week. */
export const goalChoicesOf = (entry: GoalEntry, today: Day): GoalChoices => {
  const {type, deadline} = entry;
  const period = periodOf(entry);
  const rated = aspectsOf(entry.discipline);
  const aspect = type === 'aspectScore' ? (entry.aspect ?? rated[0]) : null;
  const starts = {
    week: weekOf(today).from,
    month: monthOf(today).from,
    total: today,
  };
  return {
    type,
    period,
    aspect,
    discipline: aspect && !rated.includes(aspect) ? null : entry.discipline,
    startDay: entry.startDay ?? starts[period],
    deadline,
  };
};

/** Checks an entry and applies it to the goal. */
export const goalEntrySchema = (
  base: GoalBase,
  units: Units,
  today: Day,
): z.ZodType<Goal, GoalEntry> =>
  z
    .custom<GoalEntry>()
    .transform((entry): unknown => ({
      ...base,
      ...goalChoicesOf(entry, today),
      target: readConverted(
        entry.target,
        base.target ?? null,
        targetPerShown(entry, units),
      ),
    }))
    .pipe(goalSchema);
