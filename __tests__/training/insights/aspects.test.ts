import {
  meanScore,
  showMean,
  summariseAspects,
} from '../../../src/training/insights/aspects';

const summaryOf = scores =>
  summariseAspects(scores.map(rhythm => ({rhythm})))[0];

test('an aspect counts from its third rating, and an unrated session adds nothing', () => {
  expect(
    summariseAspects([
      {rhythm: 4, contact: 1},
      {},
      {rhythm: 3, contact: 1},
      {rhythm: 4},
    ]),
  ).toEqual([{aspect: 'rhythm', mean: 3.67, count: 3, trend: 'steady'}]);
});

test.each([
  [[2, 5, 3], 'improving'],
  [[4, 4, 3, 4], 'slipping'],
  [[3, 3, 3], 'steady'],
  [[3, 3, 3, 3, 3, 3, 3, 4], 'steady'],
  [[3, 3, 3, 3, 3, 3, 4, 4], 'improving'],
])('the trend of %j is %s', (scores, trend) => {
  expect(summaryOf(scores).trend).toBe(trend);
});

test('the mean is always shown with its count', () => {
  expect(showMean(summaryOf([2, 2, 2]))).toBe('2.0 / 5 · 3 ratings');
  expect(showMean(summaryOf([3, 4, 3, 4]))).toBe('3.5 / 5 · 4 ratings');
  expect(showMean(summaryOf([3, 4, 3]))).toBe('3.33 / 5 · 3 ratings');
});

test('means that read the same are equal', () => {
  expect([meanScore(61, 20), meanScore(64, 21)]).toEqual([3.05, 3.05]);
});
