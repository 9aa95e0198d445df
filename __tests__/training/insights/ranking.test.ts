import fc from 'fast-check';
import {ASPECTS} from '../../../src/training/disciplines';
import {rankAspects} from '../../../src/training/insights/ranking';

const rank = means =>
  rankAspects(
    means.map((mean, index) => ({
      aspect: ASPECTS[index],
      mean,
      count: 3,
      trend: 'steady',
    })),
  );
const meansOf = side => side.map(({mean}) => mean);

test.each([
  ['none', [], [], [], []],
  ['one, unlabelled', [4], [], [], [4]],
  ['two', [2, 5], [5], [2], []],
  ['three', [3, 1, 4], [4], [1], [3]],
  ['four', [3, 1, 4, 2], [4, 3], [1, 2], []],
  ['six', [3, 1, 4, 2, 5, 2.5], [5, 4], [1, 2], [3, 2.5]],
  ['a tie in the middle', [5, 3, 3, 1], [5], [1], [3, 3]],
  ['a tie at the bottom', [5, 3, 3, 3], [5], [3, 3], [3]],
  ['a tie at the top', [4, 4, 4, 2], [4, 4], [2], [4]],
])('the sides of %s', (_, means, strengths, developmentPoints, others) => {
  const ranking = rank(means);
  expect(meansOf(ranking.strengths)).toEqual(strengths);
  expect(meansOf(ranking.developmentPoints)).toEqual(developmentPoints);
  expect(meansOf(ranking.others)).toEqual(others);
  expect(ranking.even).toBe(false);
});

test('aspects that are all equal are evenly rated, and on neither side', () => {
  expect(rank([3, 3, 3, 3])).toMatchObject({
    even: true,
    strengths: [],
    developmentPoints: [],
    others: {length: 4},
  });
});

test('of equal means, the one with more ratings takes the place', () => {
  const {strengths} = rankAspects([
    {aspect: 'rhythm', mean: 4, count: 3},
    {aspect: 'contact', mean: 4, count: 9},
    {aspect: 'pace', mean: 2, count: 3},
  ]);
  expect(strengths).toMatchObject([{aspect: 'contact'}]);
});

test('each aspect is listed once, and every strength is above every development point', () => {
  const means = fc.array(fc.integer({min: 1, max: 5}), {
    maxLength: ASPECTS.length,
  });
  fc.assert(
    fc.property(means, all => {
      const {strengths, developmentPoints, others} = rank(all);
      const listed = [...strengths, ...others, ...developmentPoints];
      expect(listed.map(({aspect}) => aspect).sort()).toEqual(
        ASPECTS.slice(0, all.length).sort(),
      );
      expect(Math.min(...meansOf(strengths))).toBeGreaterThan(
        Math.max(...meansOf(developmentPoints)),
      );
      for (const side of [strengths, developmentPoints]) {
        expect(side.length).toBeLessThanOrEqual(Math.min(2, all.length / 2));
        expect(side.length > 0).toBe(new Set(all).size > 1);
      }
    }),
    {seed: 5, numRuns: 300},
  );
});
