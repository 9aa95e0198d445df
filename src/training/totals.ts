import {sum} from 'simple-statistics';
import {isWithin} from './days';
import type {Day, DayRange} from './days';

type Totals = {sessions: number; durationSec: number; distanceM: number};

/** The sessions of one day that has any. */
export type DayTotals = Totals & {day: Day};

export type RangeTotals = Totals & {trainingDays: number};

export const totalsIn = (days: DayTotals[], range: DayRange): RangeTotals => {
  const totals = {sessions: 0, durationSec: 0, distanceM: 0, trainingDays: 0};
  for (const {day, sessions, durationSec, distanceM} of days) {
    if (isWithin(day, range)) {
      totals.sessions += sessions;
      totals.durationSec += durationSec;
      totals.distanceM += distanceM;
      totals.trainingDays += 1;
    }
  }
  return totals;
};

export const trainedSeconds = (sessions: {durationSec: number}[]): number =>
  sum(sessions.map(({durationSec}) => durationSec));
