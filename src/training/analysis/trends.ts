import {mean, median} from 'simple-statistics';
import type {Day} from '../days';

export const SEASON_DAYS = 182;
export const MIN_TREND_RIDES = 3;

export type TrendPoint = {day: Day; value: number};

export type Trend = {
  /** One to a day, oldest first. */
  points: TrendPoint[];
  /** The medians of the first and of the last third of the rides. */
  early: number;
  late: number;
  /** `unclear` when the change is no larger than the usual one from ride to ride. */
  way: 'up' | 'down' | 'level' | 'unclear';
};

/** A smaller change than this share counts as none. */
const LEAST_CHANGE = 0.03;

const dailyMeans = (rides: TrendPoint[]): TrendPoint[] => {
  const byDay = new Map<Day, number[]>();
  for (const {day, value} of rides) {
    byDay.set(day, [...(byDay.get(day) ?? []), value]);
  }
  return [...byDay].map(([day, values]) => ({day, value: mean(values)}));
};

const wayOf = (values: number[], early: number, late: number): Trend['way'] => {
  const change = Math.abs(late - early);
  if (change < early * LEAST_CHANGE) {
    return 'level';
  }
  const steps = values.slice(1).map((value, i) => Math.abs(value - values[i]));
  if (change <= median(steps)) {
    return 'unclear';
  }
  return late > early ? 'up' : 'down';
};

/** How a figure moved over some rides, oldest first. Null with too few. */
export const trendOf = (rides: TrendPoint[]): Trend | null => {
  if (rides.length < MIN_TREND_RIDES) {
    return null;
  }
  const values = rides.map(({value}) => value);
  const third = Math.round(values.length / 3);
  const early = median(values.slice(0, third));
  const late = median(values.slice(-third));
  return {
    points: dailyMeans(rides),
    early,
    late,
    way: wayOf(values, early, late),
  };
};
