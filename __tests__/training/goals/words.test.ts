import {
  nextScoreTarget,
  progressOf,
} from '../../../src/training/goals/progress';
import {
  goalTerms,
  goalTitle,
  showProgress,
  showRecord,
} from '../../../src/training/goals/words';
import {aGoal} from '../../support/records';

const TODAY = '2026-09-16';
const HOURS = {type: 'hoursPerWeek', target: 4.5};
const DISTANCE = {type: 'distanceKm', period: 'month', target: 100};
const SCORE = {
  type: 'aspectScore',
  aspect: 'take-off',
  period: 'total',
  target: 4,
};

test.each([
  [{}, 'km', 5400, 2, '3 sessions a week', '2 / 3 sessions'],
  [{target: 1}, 'km', 5400, 2, '1 session a week', '2 / 1 session'],
  [HOURS, 'mi', 2700, 1, '4.5 h a week', '0.75 / 4.5 h'],
  [DISTANCE, 'km', 12_370, 1, '100 km a month', '12.4 / 100 km'],
  [DISTANCE, 'mi', 16_093, 1, '62.14 mi a month', '10 / 62.14 mi'],
  [DISTANCE, 'km', 99_980, 9, '100 km a month', '99.9 / 100 km'],
  [DISTANCE, 'mi', 100_000, 9, '62.14 mi a month', '62.14 / 62.14 mi'],
  [{...DISTANCE, period: 'total'}, 'km', 0, 0, '100 km in total', '0 / 100 km'],
  [SCORE, 'km', 11, 3, 'Take-off at 4.0', '3.67 / 4.0'],
  [
    {...SCORE, period: 'month'},
    'km',
    5,
    1,
    'Take-off at 4.0 each month',
    'Needs 2 more ratings',
  ],
])(
  '%j in %s, with a sum of %d over %d, reads "%s", "%s"',
  (changes, units, sum, count, title, figure) => {
    const goal = aGoal(changes);
    expect(goalTitle(goal, units)).toBe(title);
    expect(
      showProgress(goal, progressOf(goal, {sum, count}, TODAY), units),
    ).toBe(figure);
  },
);

test('rides typed in miles meet a target typed in miles, however they are split', () => {
  for (let miles = 2; miles <= 100; miles += 1) {
    const goal = aGoal({...DISTANCE, target: miles * 1.609344});
    const sum = 0.7 * 1609.344 + (miles - 0.7) * 1609.344;
    expect(progressOf(goal, {sum, count: 2}, TODAY).status).toBe('achieved');
    expect(progressOf(goal, {sum: sum - 1, count: 2}, TODAY).status).toBe(
      'active',
    );
  }
});

test.each([
  [{}, 'All disciplines'],
  [{discipline: 'jumping', deadline: TODAY}, 'Jumping · until 16 Sep 2026'],
  [{deadline: '2026-09-15'}, 'All disciplines · ended 15 Sep 2026'],
  [{startDay: '2026-10-05'}, 'All disciplines · from 5 Oct 2026'],
  [
    {...DISTANCE, period: 'total', deadline: '2026-12-31'},
    'All disciplines · from 14 Sep 2026 · by 31 Dec 2026',
  ],
])('the terms of %j read "%s"', (changes, terms) => {
  expect(goalTerms(aGoal(changes), TODAY)).toBe(terms);
});

test('a record names its period', () => {
  expect(showRecord(aGoal(), {met: 5, of: 8})).toBe('Met 5 of 8 weeks');
  expect(showRecord(aGoal(DISTANCE), {met: 1, of: 1})).toBe('Met 1 of 1 month');
});

test('the suggested score is at least half a point up, and at most 5', () => {
  expect([2, 2.33, 2.95, 4.8].map(nextScoreTarget)).toEqual([2.5, 3, 3.5, 5]);
});
