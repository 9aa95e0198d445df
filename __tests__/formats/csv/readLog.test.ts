import {findIn, sessionsIn} from '../../support/files';
import {inTimeZone} from '../../support/timeZones';

inTimeZone('Europe/Stockholm');

const HEADER =
  'Date,Start time,Discipline,Duration (min),Distance (km),Effort,Notes';
const CLEAN = `${HEADER}
2026-02-21,16:15,jumping,40,,7,"Grid work, très calme"
2026-05-03,08:05,endurance,150,31.5,5,
`;
const separated = sign => CLEAN.replace(/,(?! )/g, sign);

test('reads a clean log on the phone’s clock', async () => {
  expect(await sessionsIn(CLEAN)).toMatchObject([
    {
      startAt: Date.parse('2026-02-21T15:15Z'),
      day: '2026-02-21',
      discipline: 'jumping',
      durationSec: 2400,
      distanceM: null,
      effort: 7,
      notes: 'Grid work, très calme',
    },
    {
      startAt: Date.parse('2026-05-03T06:05Z'),
      durationSec: 9000,
      distanceM: 31_500,
      avgSpeedKmh: 12.6,
      notes: '',
    },
  ]);
});

test.each([
  ['semicolons and decimal commas', separated(';').replace('31.5', '31,5')],
  ['tabs in UTF-16', Buffer.from(`\uFEFF${separated('\t')}`, 'utf16le')],
  ['a space after each comma', separated(', ')],
  ['a line that names the separator', `sep=;\n${separated(';')}`],
  ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN.replace('"\n', '"\r\n')],
  [
    'a title and empty rows',
    `Spring, 2026\nDate:,2026-06-01\n,,,\n${CLEAN}\n ,,\n`,
  ],
  [
    'a month’s name and the headings again',
    CLEAN.replace('"\n', `"\nMay\n${HEADER}\n`),
  ],
  ['a day with nothing beside its date', `${CLEAN}2026-05-04,,,,,,\n`],
  [
    'start times as ranges',
    CLEAN.replace('16:15', '4:15 – 4:55 pm').replace('08:05', '8:05-10:35'),
  ],
  [
    'hours and minutes apart',
    CLEAN.replace('Duration (min)', 'Hours,Minutes')
      .replace(',40', ',,40')
      .replace('150', '2,30'),
  ],
  [
    'hours that repeat the minutes',
    CLEAN.replace('Duration (min)', 'Hours,Minutes')
      .replace(',40', ',0.7,40')
      .replace('150', '2.5,150'),
  ],
  [
    'a point between hours and minutes',
    CLEAN.replace('(min)', '(h.mm)')
      .replace(',40', ',0.4')
      .replace('150', '2.30'),
  ],
  [
    'end times in place of durations',
    CLEAN.replace('Duration (min)', 'End')
      .replace(',40', ',16:55')
      .replace('150', '10:35'),
  ],
  ['a totals row', `${CLEAN}Total,,,190,31.5,,\n`],
  [
    'a row of units',
    CLEAN.replace(/ \(\w+\)/g, '').replace('\n', '\n,,,min,km,,\n'),
  ],
  ['a separator at the end of each row', CLEAN.replaceAll('\n', ',\n')],
  [
    'headings typed otherwise',
    CLEAN.replace(
      HEADER,
      ' DATE,time,discipline ,duration_min,DistanceKm,Effort (1-10),Comments',
    ),
  ],
  [
    'columns in another order, and one unknown',
    `Notes,Km,Weather,Effort,Minutes,Discipline,Date
"Grid work, très calme",n/a,Rain,7/10,40,Show jumping,21 Feb 2026 4:15 pm
,31.5,Sun,5.0,2:30,ENDURANCE,2026-05-03T08:05:00`,
  ],
])('reads the same with %s', async (_, content) => {
  expect(await sessionsIn(content)).toEqual(await sessionsIn(CLEAN));
});

test('reports each bad row by the number that a spreadsheet shows, and keeps the others', async () => {
  const {sessions, problems} = await findIn(`My log

${HEADER}
2026-02-21,16:15,jumping,40,,7,"Two
lines"
2026-02-30,16:15,jumping,40,,7,
2026-03-01,25:00,jumping,40,,7,

2026-03-02,10:00,jumping,0,,7,
2026-03-03,10:00,jumping,40,far,7,
2026-03-04,10:00,jumping,40,,11,
2026-12-01,11:01,jumping,40,,7,
,10:00,jumping,40,,7,
2026-03-05,10:00,jumping,40,12,5,7,
2026-03-06,10:00,jumping,40,,7,${'x'.repeat(1001)}
`);
  expect(sessions).toHaveLength(1);
  expect(problems).toEqual([
    'Row 5: Date “2026-02-30” is not a date, with day, month and year.',
    'Row 6: Start time “25:00” is not a time of day.',
    'Row 8: Duration “0” is not a time from 1 min to 24 h.',
    'Row 9: Distance “far” is not a number from 0 to 2,000 km.',
    'Row 10: Effort “11” is not a whole number from 1 to 10.',
    'Row 11: the date or start time is in the future.',
    'Row 12: the date is missing.',
    expect.stringContaining(
      'Row 13: it has more cells than there are headings.',
    ),
    'Row 14: the notes are longer than 1,000 characters.',
  ]);
});

test('refuses a distance that no horse covers in the time', async () => {
  const {problems} = await findIn('Date,Minutes,Km\n2026-03-01,45,1500');
  expect(problems).toEqual([
    'Row 2: the distance and duration make over 100 km/h. Check their units.',
  ]);
});

test('guesses no duration from an end before the start', async () => {
  const {problems} = await findIn('Date,Start,Finish\n2026-03-01,11:30,1:00');
  expect(problems).toEqual([
    'Row 2: Duration “11:30 to 1:00” is not a time from 1 min to 24 h.',
  ]);
});

test('asks nothing about a row with no duration', async () => {
  const text = 'Date,Minutes,Discipline\n2026-03-01,45,hack\n2026-03-02,,Rest';
  expect(await findIn(text)).toMatchObject({
    sessions: [{discipline: 'hacking'}],
    problems: ['Row 3: the duration is missing.'],
  });
});

test('takes “morning” as no start time', async () => {
  expect(
    await sessionsIn('Date,Time,Minutes\n2026-11-30,Morning,45'),
  ).toMatchObject([{startAt: Date.parse('2026-11-30T11:00Z')}]);
});

test('does not take a last row that stops inside a number', async () => {
  const {sessions, problems} = await findIn(
    CLEAN.slice(0, CLEAN.indexOf('150') + 2),
  );
  expect(sessions).toHaveLength(1);
  expect(problems).toEqual(['Row 3: the file is cut off in this row.']);
});

test('heeds a heading that names UTC, or another scale of effort', async () => {
  const text = 'Date,Start (UTC),Minutes,Effort (1-5)\n2026-07-01,10:00,45,4';
  expect(await sessionsIn(text)).toMatchObject([
    {startAt: Date.parse('2026-07-01T10:00Z'), effort: null},
  ]);
  expect((await findIn(text)).unusedHeadings).toEqual(['Effort (1-5)']);
});

test('starts a row with no time at noon, and never in the future', async () => {
  expect(
    await sessionsIn('Date,Minutes\n2026-11-30,45\n2026-12-01,45'),
  ).toMatchObject([
    {startAt: Date.parse('2026-11-30T11:00Z')},
    {startAt: Date.parse('2026-11-30T23:00Z'), day: '2026-12-01'},
  ]);
});

test.each([
  ['headings alone', `${HEADER}\n`, 'no rows'],
  [
    'an open quotation',
    CLEAN.replace('calme"', 'calme'),
    'Row 2: a quotation mark is not closed',
  ],
  [
    '50,001 rows',
    `Date,Minutes\n${'2026-03-01,45\n'.repeat(50_001)}`,
    'the limit is 50,000',
  ],
])('refuses %s', async (_, content, cause) => {
  await expect(findIn(content)).rejects.toThrow(cause);
});

describe('asks, and then reads as answered', () => {
  test.each([
    [
      'Date,Minutes\n03/04/2026,45',
      'Day and month cannot be told apart',
      {dateOrder: 'mdy'},
      [{day: '2026-03-04'}],
    ],
    [
      'Date,Minutes\n3.4.26,45',
      '“3.4.26” in row 2',
      {dateOrder: 'dmy'},
      [{day: '2026-04-03'}],
    ],
    [
      'Date,Minutes\n26-03-13,45',
      'Which date',
      {dateOrder: 'ymd'},
      [{day: '2026-03-13'}],
    ],
    [
      'Date,Duration\n2026-03-01,1.5',
      'The duration has no unit',
      {duration: 'h'},
      [{durationSec: 5400}],
    ],
    [
      'Date,Duration\n2026-03-01,20:00',
      'How long',
      {clockStyle: 'm:ss'},
      [{durationSec: 1200}],
    ],
    [
      'Date,Duration (h)\n2026-03-01,1.3\n2026-03-02,0.45',
      'How long is the duration “1.3” in row 2?',
      {hourPoint: 'minutes'},
      [{durationSec: 5400}, {durationSec: 2700}],
    ],
    [
      'Date,Duration\n2026-03-01,1.30 hrs\n2026-03-02,45.5',
      '“1.30 hrs” in row 2',
      {hourPoint: 'decimal'},
      [{durationSec: 4680}, {durationSec: 2730}],
    ],
    [
      'Date,Duration\n2026-03-01,45\n2026-03-02,1.5\n2026-03-03,20',
      'What is “1.5” in row 3?',
      {duration: 'h'},
      [{durationSec: 2700}, {durationSec: 5400}, {durationSec: 1200}],
    ],
    [
      'Date,Duration\n2026-03-01,45:00\n2026-03-02,1:05',
      '“1:05” in row 3',
      {shortClock: 'h:mm'},
      [{durationSec: 2700}, {durationSec: 3900}],
    ],
    [
      'Date,Duration\n2026-03-01,8:30\n2026-03-02,1:09:45\n2026-03-03,1:05:00',
      '“8:30” in row 2',
      {shortClock: 'm:ss'},
      [{durationSec: 510}, {durationSec: 4185}, {durationSec: 3900}],
    ],
    [
      'Date,Minutes\n2026-03-01,8:30',
      '“8:30” in row 2',
      {shortClock: 'm:ss'},
      [{durationSec: 510}],
    ],
    [
      'Date,Duration\n2026-03-01,20:00:00\n2026-03-02,01:05:00',
      '“20:00:00” in row 2',
      {clockStyle: 'm:ss'},
      [{durationSec: 1200}, {durationSec: 3900}],
    ],
    [
      'Date,Minutes,Distance\n2026-03-01,90,8m\n2026-03-02,45,5 km',
      'What is “8m” in row 2?',
      {m: 'mi'},
      [{distanceM: 12_875}, {distanceM: 5000}],
    ],
    [
      'Date,Duration,Distance\n2026-03-01,45,10',
      'The distance has no unit',
      {distance: 'mi'},
      [{durationSec: 2700, distanceM: 16_093}],
    ],
    [
      'Date,Minutes,Discipline\n2026-03-01,20,Lunging',
      'Which discipline is “Lunging” in row 2?',
      {'discipline lunging': 'dressage'},
      [{discipline: 'dressage', kind: 'lunge'}],
    ],
    [
      'Date,Minutes,Horse\n2026-03-01,20,Storm\n2026-03-02,30,Comet',
      'several horses',
      {horse: 'comet'},
      [{durationSec: 1800}],
    ],
  ])('%j', async (text, question, answers, sessions) => {
    expect(await findIn(text)).toMatchObject({
      sessions: [],
      openPoint: expect.stringContaining(question),
    });
    expect(await sessionsIn(text, {answers})).toMatchObject(sessions);
  });

  test('which alphabet a Windows spreadsheet uses', async () => {
    const file = Buffer.from(CLEAN, 'latin1');
    expect((await findIn(file)).openPoint).toContain('alphabet');
    expect(
      await sessionsIn(file, {answers: {alphabet: 'windows-1252'}}),
    ).toEqual(await sessionsIn(CLEAN));
  });

  test.each([
    [
      'headings of its own',
      'Ridbok 2026;;\nDag;Pass;Tid\n2026-03-01;Skog;45\n',
    ],
    [
      'a heading of three words',
      'Day;Place;Time in saddle\n2026-03-01;Skog;45\n',
    ],
    ['no headings', '2026-03-01;Skog;45\n'],
  ])('which column is which, given %s', async (_, text) => {
    expect((await findIn(text)).openPoint).toContain(
      'No heading names the date',
    );
    expect(
      await sessionsIn(text, {
        answers: {},
        mapping: {date: 0, notes: 1, duration: 2},
      }),
    ).toMatchObject([{day: '2026-03-01', notes: 'Skog', durationSec: 2700}]);
  });

  test('when rows disagree on the order of day and month', async () => {
    const text = 'Date,Minutes\n13/04/2026,45\n04/14/2026,45\n05/06/2026,45';
    expect((await findIn(text)).openPoint).toContain('“05/06/2026” in row 4');
  });
});

test.each([
  ['03/04/2026,45\n13/04/2026,45', {day: '2026-04-03'}],
  ['03/04/2026,45\n04/13/2026,45', {day: '2026-03-04'}],
  ['03/03/2026,45', {day: '2026-03-03'}],
  ['2026-03-01,10:30\n2026-03-02,1:15', {durationSec: 37_800}],
  ['2026-03-01,10:30\n2026-03-02,45:00', {durationSec: 630}],
])('lets the other rows settle the first in %j', async (rows, first) => {
  expect((await sessionsIn(`Date,Duration\n${rows}`))[0]).toMatchObject(first);
});
