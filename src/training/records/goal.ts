import {z} from 'zod';
import {ASPECTS, aspectsOf, DISCIPLINES} from '../disciplines';
import {day, underHorse} from './fields';

export const GOAL_TYPES = [
  'hoursPerWeek',
  'sessionsPerWeek',
  'distanceKm',
  'aspectScore',
] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

export const GOAL_PERIODS = ['week', 'month', 'total'] as const;
export type GoalPeriod = (typeof GOAL_PERIODS)[number];

export const isPerWeek = (type: GoalType): boolean =>
  type === 'hoursPerWeek' || type === 'sessionsPerWeek';

const TARGET_RANGE = 'Enter a target above 0.';

/** Achieved and expired derive from the sessions and the date, so neither is stored. */
export const goalSchema = z
  .object({
    ...underHorse,
    type: z.enum(GOAL_TYPES),
    target: z
      .number(TARGET_RANGE)
      .positive(TARGET_RANGE)
      .max(100_000, 'Enter a smaller target.'),
    period: z.enum(GOAL_PERIODS),
    aspect: z.enum(ASPECTS).nullable(),
    discipline: z.enum(DISCIPLINES).nullable(),
    startDay: day,
    deadline: day.nullable(),
    archived: z.boolean(),
  })
  .refine(goal => !isPerWeek(goal.type) || goal.period === 'week', {
    path: ['period'],
    error: 'This goal counts by the week.',
  })
  .refine(
    goal => goal.type !== 'sessionsPerWeek' || Number.isInteger(goal.target),
    {path: ['target'], error: 'Enter a whole number of sessions.'},
  )
  .refine(goal => goal.type !== 'hoursPerWeek' || goal.target <= 168, {
    path: ['target'],
    error: 'A week has only 168 hours.',
  })
  .refine(
    goal =>
      goal.type !== 'aspectScore' || (goal.target >= 1 && goal.target <= 5),
    {path: ['target'], error: 'Enter a score from 1 to 5.'},
  )
  .refine(
    ({type, aspect, discipline}) =>
      aspect === null
        ? type !== 'aspectScore'
        : type === 'aspectScore' && aspectsOf(discipline).includes(aspect),
    {path: ['aspect'], error: 'Choose an aspect of this discipline.'},
  )
  .refine(goal => goal.startDay >= '2000-01-01', {
    path: ['startDay'],
    error: 'Choose a start in the year 2000 or later.',
  })
  .refine(goal => goal.deadline === null || goal.deadline >= goal.startDay, {
    path: ['deadline'],
    error: 'The deadline cannot be before the start.',
  });
export type Goal = z.infer<typeof goalSchema>;
