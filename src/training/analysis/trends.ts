import {mean, median, sampleCorrelation} from 'simple-statistics';
import {weekOf} from '../days';
import type {Day} from '../days';

export const SEASON_DAYS = 182;
export const MIN_TREND_RIDES = 3;

type TrendPoint = {day: Day; value: number};

export type Trend = {
  /** Oldest first: the mean of each day's rides, or of each week's when there are many. */
  points: TrendPoint[];
  weekly: boolean;
  /** The medians of the first and of the last third of the rides. */
  early: number;
  late: number;
  /** `unclear` when the rides scatter too much to bear the change out. */
  way: 'up' | 'down' | 'level' | 'unclear';
};

/** A smaller change than this share counts as none. */
const LEAST_CHANGE = 0.03;

/** So that three or four rides can show a direction, if they are nearly in line. */
const CONVINCING_CORRELATION = 0.8;
const MOST_DAILY_POINTS = 30;

const meansOf = (rides: TrendPoint[], weekly: boolean): TrendPoint[] => {
  const groups: {day: Day; values: number[]}[] = [];
  let groupEnd = '';
  for (const {day, value} of rides) {
    if (day > groupEnd) {
      groups.push({day, values: []});
      groupEnd = weekly ? weekOf(day).to : day;
    }
    groups[groups.length - 1].values.push(value);
  }
  return groups.map(({day, values}) => ({day, value: mean(values)}));
};

const wayOf = (values: number[], early: number, late: number): Trend['way'] => {
  if (Math.abs(late - early) < early * LEAST_CHANGE) {
    return 'level';
  }
  const agreement =
    sampleCorrelation([...values.keys()], values) * Math.sign(late - early);
  const beyondChance = 2 / Math.sqrt(values.length);
  if (agreement < Math.min(CONVINCING_CORRELATION, beyondChance)) {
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
  const weekly = rides.length > MOST_DAILY_POINTS;
  return {
    points: meansOf(rides, weekly),
    weekly,
    early,
    late,
    way: wayOf(values, early, late),
  };
};
