import {sum} from 'simple-statistics';
import {daysUpTo} from '../days';
import type {Day, DayRange} from '../days';
import {ASPECTS} from '../disciplines';
import type {Aspect} from '../disciplines';
import {showCount} from '../readouts';
import type {Ratings} from '../records/session';

export const MIN_RATINGS = 3;
const WINDOW_DAYS = 56;
const STEADY_WITHIN = 0.25;

export type Trend = 'improving' | 'steady' | 'slipping';

export type AspectSummary = {
  aspect: Aspect;
  mean: number;
  count: number;
  trend: Trend;
};

/** The days whose ratings count. */
export const insightWindow = (today: Day): DayRange =>
  daysUpTo(today, WINDOW_DAYS);

/** Rounded as it is shown, so that means that read the same are the same. Null with too few ratings. */
export const meanScore = (total: number, count: number): number | null =>
  count < MIN_RATINGS ? null : Math.round((total * 100) / count) / 100;

/** The newer half of the scores against the older half. */
const trendOf = (scores: number[]): Trend => {
  const half = Math.floor(scores.length / 2);
  const change = (sum(scores.slice(-half)) - sum(scores.slice(0, half))) / half;
  if (Math.abs(change) <= STEADY_WITHIN) {
    return 'steady';
  }
  return change > 0 ? 'improving' : 'slipping';
};

/** The aspects that have enough ratings, from the sessions' ratings, oldest first. */
export const summariseAspects = (ratings: Ratings[]): AspectSummary[] =>
  ASPECTS.flatMap(aspect => {
    const scores: number[] = [];
    for (let index = 0; index < ratings.length; index += 1) {
      const score = ratings[index][aspect];
      if (score !== undefined) {
        scores.push(score);
      }
    }
    const average = meanScore(sum(scores), scores.length);
    return average === null
      ? []
      : [{aspect, mean: average, count: scores.length, trend: trendOf(scores)}];
  });

/** "4.0", "3.5", "3.67". */
export const showScore = (score: number): string =>
  score.toFixed(2).replace(/0$/, '');

/** "3.67 / 5 · 6 ratings". */
export const showMean = ({mean, count}: AspectSummary): string =>
  `${showScore(mean)} / 5 · ${showCount(count, 'rating')}`;
