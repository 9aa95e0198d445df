import {zipSync} from 'fflate';
import {gzipSync} from 'node:zlib';
import {fitOf} from '../../dev/files/fitFiles';
import {gpxOf, tcxOf} from '../../dev/files/xmlFiles';
import {
  at,
  findIn,
  PAUSED_RIDE,
  sessionsIn,
  START,
  stretch,
} from '../support/files';

describe.each([
  ['GPX', gpxOf],
  ['TCX', tcxOf],
  ['FIT', fitOf],
])('a %s file', (_, write) => {
  const read = async (...segments) => (await sessionsIn(write({segments})))[0];
  const file = Buffer.from(write(PAUSED_RIDE));

  test.each([
    ['as written', file],
    ['gzipped', gzipSync(file)],
  ])('counts nothing across a pause, %s', async (__, content) => {
    expect(await sessionsIn(content)).toMatchObject([
      {
        startAt: START,
        durationSec: 240,
        distanceM: 600,
        avgHr: 120,
        pauses: [{fromT: 120, toT: 180}],
        effort: null,
      },
    ]);
  });

  test('has no heart rate where it says 0', async () => {
    expect(await read(stretch(0, 120, () => ({bpm: 0})))).toMatchObject({
      avgHr: null,
      maxHr: null,
      heart: [],
    });
  });

  test('reads the same with points repeated and out of order', async () => {
    const jumbled = [
      ...stretch(0, 40),
      ...stretch(60, 90),
      ...stretch(30, 120),
    ];
    expect(await read(jumbled)).toEqual(await read(stretch(0, 120)));
  });

  test('is not stretched by points from a clock that was wrong', async () => {
    const wrong = {
      10: Date.UTC(1990, 0, 1),
      20: at(-86_400 * 400),
      30: at(86_400),
    };
    const ride = stretch(0, 120, t => ({at: wrong[t] ?? at(t)}));
    expect(await sessionsIn(write({segments: [ride]}))).toMatchObject([
      {startAt: START, durationSec: 120},
    ]);
  });

  test('holds two rides when a night lies between them', async () => {
    const nextDay = stretch(0, 180, t => ({at: at(86_400 + t)}));
    expect(
      await sessionsIn(write({segments: [stretch(0, 120), nextDay]})),
    ).toMatchObject([
      {startAt: START, durationSec: 120},
      {startAt: at(86_400), durationSec: 180},
    ]);
  });

  test('is refused under a minute, and in the future', async () => {
    await expect(read(stretch(0, 43))).rejects.toThrow(
      'This ride lasts 43 s. A session lasts from 1 min to 24 h.',
    );
    await expect(
      read(stretch(0, 120, t => ({at: at(1e7 + t)}))),
    ).rejects.toThrow('in the future');
  });

  test.each([0.05, 0.5, 0.999])(
    'is refused when cut off at %d',
    async share => {
      const cut = bytes =>
        bytes.subarray(0, Math.min(bytes.length - 12, bytes.length * share));
      await expect(findIn(cut(file))).rejects.toThrow('cut off');
      await expect(findIn(cut(gzipSync(file)))).rejects.toThrow('cut off');
    },
  );
});

test.each([
  ['nothing', '', 'is empty'],
  ['blank lines', '\uFEFF \r\n', 'is empty'],
  ['a sign-in page', '<!DOCTYPE html><html><script>', 'a web page'],
  ['KML', '<?xml version="1.0"?><kml></kml>', 'XML of another kind'],
  ['JSON', '{"date": 1, "duration": 2}', 'not a ride or a log'],
  [
    'a photo',
    Buffer.from('ffd8ffe000104a46494600010100000100010000', 'hex'),
    'not a ride or a log',
  ],
  ['a letter', 'Dear yard\nThe hay comes on Monday\n', 'no columns'],
  ['a zip', zipSync({'ride.fit': new Uint8Array(9)}), 'Unpack it'],
  [
    'a workbook',
    zipSync({'xl/workbook.xml': new Uint8Array(9)}),
    'Save it as CSV',
  ],
])('refuses %s and names the cause', async (_, content, cause) => {
  await expect(findIn(content)).rejects.toThrow(cause);
});

test('refuses more than 50 MB, also when packed small', async () => {
  const large = Buffer.alloc(50 * 1024 * 1024 + 1, ' ');
  await expect(findIn(large)).rejects.toThrow('the limit is 50 MB');
  await expect(findIn(gzipSync(large))).rejects.toThrow('the limit is 50 MB');
});
