import {randomUUID} from 'node:crypto';
import {dayOf, shiftDay} from '../../src/training/days';
import type {Goal} from '../../src/training/records/goal';
import type {Plan} from '../../src/training/records/plan';
import type {Session} from '../../src/training/records/session';
import {newRecordIn, workOn} from './season';
import type {Season} from './season';

/** Its start and deadline are in days from today. */
export type GoalSketch = Pick<Goal, 'type' | 'target' | 'period'> &
  Partial<Pick<Goal, 'aspect' | 'discipline' | 'archived'>> & {
    from: number;
    until?: number;
  };

const PLANNED_DAYS = {before: 21, after: 14};

const DAYS_OFF: Pick<Plan, 'kind' | 'note'>[] = [
  {kind: 'rest', note: ''},
  {kind: 'vet', note: 'Vaccination and teeth'},
  {kind: 'rest', note: 'Out in the field'},
  {kind: 'farrier', note: 'New set'},
  {kind: 'rest', note: ''},
];

export const goalsOf = (season: Season, sketches: GoalSketch[]): Goal[] => {
  const today = dayOf(season.now);
  return sketches.map(({from, until, ...goal}) => ({
    ...newRecordIn(season),
    aspect: null,
    discipline: null,
    archived: false,
    startDay: shiftDay(today, from),
    deadline: until === undefined ? null : shiftDay(today, until),
    ...goal,
  }));
};

/** The programme as a schedule of the weeks around today, linked to the sessions that were ridden. */
export const plansOf = (season: Season, sessions: Session[]): Plan[] => {
  const today = dayOf(season.now);
  const first = shiftDay(today, -PLANNED_DAYS.before);
  const seriesIds = season.programme.week.map(() => randomUUID());
  const daysOff = [...DAYS_OFF];

  const planOn = (dayNumber: number): Plan => {
    const day = shiftDay(first, dayNumber);
    const work = workOn(season, day);
    const session = sessions.find(ridden => ridden.day === day);
    const unridden = work && day < today ? 'skipped' : 'planned';
    return {
      ...newRecordIn(season),
      ...(work
        ? {kind: 'training', note: work.aim}
        : (daysOff.shift() ?? DAYS_OFF[0])),
      day,
      discipline: work?.discipline ?? null,
      plannedMin: work?.minutes ?? 0,
      status: session ? 'done' : unridden,
      sessionId: session?.id ?? null,
      seriesId: work && seriesIds[dayNumber % 7],
    };
  };
  return Array.from(
    {length: PLANNED_DAYS.before + PLANNED_DAYS.after},
    (_, dayNumber) => planOn(dayNumber),
  );
};
