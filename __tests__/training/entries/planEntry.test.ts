import {
  planEntryOf,
  planEntrySchema,
} from '../../../src/training/entries/planEntry';
import {aPlan} from '../../support/records';

const check = (changes, plan = aPlan()) =>
  planEntrySchema(plan, 'series').safeParse({
    ...planEntryOf(plan, 'hacking'),
    ...changes,
  });

test('a duration takes decimal hours, and a repeat its number of weeks', () => {
  expect(
    check({plannedMin: {hours: '1,5', minutes: ''}, repeats: true, weeks: '6'})
      .data,
  ).toMatchObject({
    plan: {plannedMin: 90},
    series: {repeat: {seriesId: 'series', weeks: 6}},
  });
  expect(check({weeks: 'unused'}).data.series.repeat).toBeUndefined();
});

test.each(['rest', 'farrier', 'vet'])(
  'a %s day holds no training until it becomes one',
  kind => {
    const {plan} = check({
      kind,
      plannedMin: {hours: 'unused', minutes: ''},
    }).data;
    expect(plan).toMatchObject({kind, discipline: null, plannedMin: 0});
    expect(check({kind: 'training'}, plan).data.plan).toMatchObject({
      discipline: 'hacking',
      plannedMin: 45,
    });
  },
);

test.each([
  [{day: ''}, 'day', 'Choose a date.'],
  [
    {plannedMin: {hours: '', minutes: '0'}},
    'plannedMin',
    'Plan from 1 min to 24 h.',
  ],
  [
    {plannedMin: {hours: '24', minutes: '1'}},
    'plannedMin',
    'Plan from 1 min to 24 h.',
  ],
  [
    {plannedMin: {hours: '1', minutes: '-5'}},
    'plannedMin',
    'Plan from 1 min to 24 h.',
  ],
  [{note: 'x'.repeat(501)}, 'note', 'Use at most 500 characters.'],
  [{repeats: true, weeks: '1'}, 'weeks', 'Enter a whole number from 2 to 52.'],
  [{repeats: true, weeks: '53'}, 'weeks', 'Enter a whole number from 2 to 52.'],
])('fault %# is reported beside its field', (changes, field, message) => {
  expect(check(changes).error.issues[0]).toMatchObject({
    path: [field],
    message,
  });
});
