import {z} from 'zod';
import type {Discipline} from '../disciplines';
import {OPEN, planSchema} from '../records/plan';
import type {Plan} from '../records/plan';
import {withDetails} from '../schedule/series';
import type {SeriesChoice} from '../schedule/series';
import {readNumber} from '../typedNumbers';
import {readMinutes, typedDurationOf} from './typedDuration';
import type {TypedDuration} from './typedDuration';

const USUAL_MINUTES = 45;
const USUAL_WEEKS = 8;

/** A plan as its form holds it. */
export type PlanEntry = Pick<Plan, 'kind' | 'day' | 'note'> & {
  discipline: Discipline;
  plannedMin: TypedDuration;
  repeats: boolean;
  weeks: string;
  laterToo: boolean;
};

export type CheckedPlan = {plan: Plan; series: SeriesChoice};

export const blankPlan = (
  known: Pick<Plan, 'id' | 'horseId' | 'ownerId' | 'day' | 'discipline'>,
): Plan => ({
  ...known,
  kind: 'training',
  plannedMin: USUAL_MINUTES,
  note: '',
  ...OPEN,
  seriesId: null,
  updatedAt: 0,
});

/** A day without training gets the usual discipline and duration, should it become one. */
export const planEntryOf = (plan: Plan, usual: Discipline): PlanEntry => ({
  kind: plan.kind,
  day: plan.day,
  note: plan.note,
  discipline: plan.discipline ?? usual,
  plannedMin: typedDurationOf(plan.plannedMin || USUAL_MINUTES),
  repeats: false,
  weeks: String(USUAL_WEEKS),
  laterToo: false,
});

const WEEKS_RANGE = 'Enter a whole number from 2 to 52.';
const repeatSchema = z.object({
  seriesId: z.string(),
  weeks: z.int(WEEKS_RANGE).min(2, WEEKS_RANGE).max(52, WEEKS_RANGE),
});

/** Checks an entry, reporting all its faults at once, and applies it to the plan. */
export const planEntrySchema = (
  stored: Plan,
  seriesId: string,
): z.ZodType<CheckedPlan, PlanEntry> =>
  z.custom<PlanEntry>().transform((entry, context) => {
    const training = entry.kind === 'training';
    const plan = planSchema.safeParse(
      withDetails(stored, {
        ...entry,
        discipline: training ? entry.discipline : null,
        plannedMin: training ? Math.round(readMinutes(entry.plannedMin)) : 0,
        note: entry.note.trim(),
      }),
    );
    const repeat = entry.repeats
      ? repeatSchema.safeParse({seriesId, weeks: readNumber(entry.weeks)})
      : undefined;
    for (const checked of [plan, repeat]) {
      checked?.error?.issues.forEach(({path, message}) =>
        context.addIssue({code: 'custom', path, message}),
      );
    }
    const series = {repeat: repeat?.data, laterToo: entry.laterToo};
    return plan.success ? {plan: plan.data, series} : z.NEVER;
  });
