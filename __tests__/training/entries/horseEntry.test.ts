import {
  horseEntryOf,
  horseEntrySchema,
} from '../../../src/training/entries/horseEntry';
import {aHorse} from '../../support/records';

const enter = (changes, units = 'km') =>
  horseEntrySchema(aHorse(), units, 2026).safeParse({
    ...horseEntryOf(aHorse(), units),
    ...changes,
  });

test('a horse needs only a name, and rests at 36 and peaks at 220 bpm', () => {
  expect(enter({name: ' Bris '}).data).toMatchObject({
    name: 'Bris',
    birthYear: null,
    breed: null,
    restingHr: 36,
    maxHr: 220,
    ceilingHr: null,
  });
});

test('pace limits are typed in mph, and untouched ones are not rounded', () => {
  expect(horseEntryOf(aHorse(), 'mi').paceLimits).toEqual([
    '4.97',
    '10.56',
    '17.4',
  ]);
  expect(
    enter({paceLimits: ['4.97', '10.56', '20']}, 'mi').data.paceLimits,
  ).toEqual([8, 17, 32.18688]);
});

test.each([
  [{name: '  '}, 'Enter a name.'],
  [{name: 'x'.repeat(41)}, 'Use at most 40 characters.'],
  [{birthYear: '15'}, 'Enter a year such as 2015.'],
  [{birthYear: '2027'}, 'The year cannot be in the future.'],
  [{restingHr: ''}, 'Enter a whole number from 20 to 260.'],
  [{maxHr: '30'}, 'The maximum must be above the resting heart rate.'],
  [{ceilingHr: 'high'}, 'Enter a whole number from 20 to 260.'],
  [
    {paceLimits: ['8', '8', '28']},
    'Each pace must end above the one before it.',
  ],
  [{paceLimits: ['8', '', '28']}, 'Enter a speed that a horse can go.'],
])('%j is refused beside its field', (changes, message) => {
  const [issue] = enter(changes).error.issues;
  expect([issue.path[0], issue.message]).toEqual([
    Object.keys(changes)[0],
    message,
  ]);
});
