import {daysBetween, shiftDay} from '../days';
import type {Draft} from '../records/fields';
import {OPEN} from '../records/plan';
import type {Plan} from '../records/plan';

type Repeat = {seriesId: string; weeks: number};

export type SeriesChoice = {
  /** Makes the plan the first of a weekly series. */
  repeat?: Repeat;
  /** Changes the later plans of its series alike. */
  laterToo?: boolean;
};

/** The plan and a copy for each further week. Their ids follow from the series', so saving twice adds nothing. */
export const weeklySeries = (
  first: Draft<Plan>,
  {seriesId, weeks}: Repeat,
): Draft<Plan>[] =>
  Array.from({length: weeks}, (_, week) =>
    week === 0
      ? {...first, seriesId}
      : {
          ...first,
          id: `${seriesId}-${week}`,
          day: shiftDay(first.day, 7 * week),
          ...OPEN,
          seriesId,
        },
  );

/** What the plan form decides. */
type PlanDetails = Pick<
  Plan,
  'kind' | 'day' | 'discipline' | 'plannedMin' | 'note'
>;

/** Only training can be done or skipped, so another kind drops both. */
export const withDetails = (
  plan: Draft<Plan>,
  {kind, day, discipline, plannedMin, note}: PlanDetails,
): Draft<Plan> => ({
  ...plan,
  ...(kind !== 'training' && OPEN),
  kind,
  day,
  discipline,
  plannedMin,
  note,
});

/** A later plan of a series, changed as an earlier one was, and moved as many days. */
export const following = (
  later: Plan,
  before: PlanDetails,
  after: PlanDetails,
): Draft<Plan> =>
  withDetails(later, {
    ...after,
    day: shiftDay(later.day, daysBetween(before.day, after.day)),
  });
