import {mayAddHorse, nextLapse, stableOf} from '../../src/training/premium';
import {blankProfile} from '../../src/training/records/profile';
import {aHorse, aShare} from '../support/records';

const profile = {
  ...blankProfile('rider'),
  premiumUntil: 100,
  horseIds: ['first', 'second'],
};
const horses = [
  aHorse({id: 'pupil', ownerId: 'other'}),
  aHorse({id: 'unsynced', createdAt: 0}),
  aHorse({id: 'second', createdAt: 1}),
  aHorse({id: 'first', createdAt: 2}),
];
const share = aShare({
  horseId: 'pupil',
  ownerId: 'other',
  viewerId: 'rider',
  accessUntil: 200,
});

const accessAt = (now, shares = [share]) =>
  stableOf(horses, shares, profile, now).map(
    ({id, access}) => `${id} ${access}`,
  );

test('on a lapse only the horse that the server holds oldest stays writable', () => {
  expect(accessAt(99)).toEqual([
    'first write',
    'second write',
    'unsynced write',
    'pupil view',
  ]);
  expect(accessAt(100)).toEqual([
    'first write',
    'second lapsed',
    'unsynced lapsed',
    'pupil view',
  ]);
});

test("a share pauses when its owner's Premium ends, and a revoked one is gone", () => {
  expect(accessAt(200)).toContain('pupil paused');
  expect(accessAt(0, [{...share, paused: true}])).toContain('pupil paused');
  expect(accessAt(0, [{...share, status: 'revoked'}])).toHaveLength(3);
});

test('shared horses do not count towards the free one', () => {
  const mayAdd = (stabled, premium) =>
    mayAddHorse(stableOf(stabled, [share], profile, 150), premium);
  expect(mayAdd(horses.slice(0, 1), false)).toBe(true);
  expect(mayAdd(horses.slice(0, 2), false)).toBe(false);
  expect(mayAdd(horses, true)).toBe(true);
});

test('the next lapse is the nearest end of Premium or of a share', () => {
  expect([0, 100, 200].map(now => nextLapse(profile, [share], now))).toEqual([
    100,
    200,
    Infinity,
  ]);
});
