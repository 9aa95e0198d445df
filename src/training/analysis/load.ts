import {mean, sum} from 'simple-statistics';
import {daysBetween, daysUpTo, isWithin, shiftDay} from '../days';
import type {Day, DayRange} from '../days';
import type {Discipline, WorkKind} from '../disciplines';
import type {Session} from '../records/session';
import {effortScore} from '../zones';

/** The last 7 days and the 4 weeks before them. */
export const LOAD_DAYS = 35;

export type LoadSession = Pick<
  Session,
  'day' | 'durationSec' | 'effort' | 'discipline' | 'kind'
>;

type LoadWeek = DayRange & {score: number; restDays: number};

export type Load = {
  /** Five runs of 7 days, the last of which ends today. */
  weeks: LoadWeek[];
  latest: LoadWeek;
  /** The means of the four earlier weeks. */
  usual: Pick<LoadWeek, 'score' | 'restDays'>;
  /** The sessions that have no effort, and so no score. */
  unscored: number;
};

/** The days from the horse's first session to today, both included. */
export const daysOfHistory = (firstDay: Day | null, today: Day): number =>
  firstDay === null ? 0 : Math.max(0, daysBetween(firstDay, today) + 1);

const within = (sessions: LoadSession[], range: DayRange): LoadSession[] =>
  sessions.filter(({day}) => isWithin(day, range));

const weekEnding = (sessions: LoadSession[], to: Day): LoadWeek => {
  const range = daysUpTo(to, 7);
  const held = within(sessions, range);
  return {
    ...range,
    score: sum(held.map(session => effortScore(session) ?? 0)),
    restDays: 7 - new Set(held.map(({day}) => day)).size,
  };
};

/** Load on the effort scale alone. Null until the log covers all five weeks. */
export const loadOf = (
  sessions: LoadSession[],
  firstDay: Day | null,
  today: Day,
): Load | null => {
  if (daysOfHistory(firstDay, today) < LOAD_DAYS) {
    return null;
  }
  const earlier = [-28, -21, -14, -7].map(days =>
    weekEnding(sessions, shiftDay(today, days)),
  );
  const latest = weekEnding(sessions, today);
  return {
    weeks: [...earlier, latest],
    latest,
    usual: {
      score: mean(earlier.map(({score}) => score)),
      restDays: mean(earlier.map(({restDays}) => restDays)),
    },
    unscored: within(sessions, {from: earlier[0].from, to: today}).filter(
      ({effort}) => effort === null,
    ).length,
  };
};

export type Work = {name: Discipline | WorkKind; seconds: number};

/** Time by discipline, most first. Work from the ground stands apart, whatever it trains for. */
export const mixOf = (sessions: LoadSession[]): Work[] => {
  const times = new Map<Work['name'], number>();
  for (const {kind, discipline, durationSec} of sessions) {
    const name = kind === 'lunge' || kind === 'groundwork' ? kind : discipline;
    times.set(name, (times.get(name) ?? 0) + durationSec);
  }
  return [...times]
    .map(([name, seconds]) => ({name, seconds}))
    .sort((a, b) => b.seconds - a.seconds);
};
