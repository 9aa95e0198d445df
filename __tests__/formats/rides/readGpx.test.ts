import {gpxOf} from '../../../dev/files/xmlFiles';
import {
  findIn,
  PAUSED_RIDE,
  sessionsIn,
  START,
  stretch,
} from '../../support/files';
import {inTimeZone} from '../../support/timeZones';

inTimeZone('America/Los_Angeles');

const GPX = gpxOf(PAUSED_RIDE);
const STRAY =
  '<trkpt lat="1" lon="1"><time>2026-09-12T07:00:00Z</time></trkpt>';
const utf16 = () => Buffer.from(`\uFEFF${GPX}`, 'utf16le');
const named = name => GPX.replace('Simulated ride', name);

const withEachPoint = extension => {
  let index = -1;
  return GPX.replaceAll(
    '<extensions>',
    () => `<extensions>${extension((index += 1))}`,
  );
};

test.each([
  ['a byte order mark', `\uFEFF${GPX}`],
  ['UTF-16', utf16()],
  ['big-endian UTF-16', utf16().swap16()],
  ['Latin-1', Buffer.from(named('Café'), 'latin1')],
  ['Windows line ends', GPX.replaceAll('\n', '\r\n')],
  ['no line ends', GPX.replace(/>\s+</g, '><')],
  ['single quotes', GPX.replaceAll('"', "'")],
  ['a prefix on each tag', GPX.replace(/<(\/?)(\w+[ >])/g, '<$1ns0:$2')],
  ['another prefix for heart rate', GPX.replaceAll('gpxtpx', 'ns3')],
  ['a heartrate element', GPX.replaceAll('gpxtpx:hr', 'heartrate')],
  ['longitude first', GPX.replace(/(lat="\S+") (lon="\S+")/g, '$2\n$1')],
  ['decimal commas', GPX.replace(/(l[ao][tn]="-?\d+)\./g, '$1,')],
  ['times with no zone', GPX.replaceAll('.000Z', '')],
  ['times on their own line', GPX.replaceAll('<time>', '<time>\n ')],
  ['a point in a comment', named(`<!-- ${STRAY} -->`)],
  ['a point in CDATA', named(`<![CDATA[${STRAY}]]>`)],
  [
    'a waypoint',
    GPX.replace('<trk>', `${STRAY.replaceAll('trkpt', 'wpt')}<trk>`),
  ],
  [
    'an empty segment and an untimed point',
    GPX.replace('<trkseg>', '<trkseg/><trkseg><trkpt lat="1" lon="1"/>'),
  ],
])('reads the same with %s', async (_, content) => {
  expect(await sessionsIn(content)).toEqual(await sessionsIn(GPX));
});

test('never expands entities', async () => {
  const doubling = Array.from(
    {length: 40},
    (_, n) => `<!ENTITY e${n + 1} "&e${n};&e${n};">`,
  );
  const doctype = `<!DOCTYPE gpx [<!ENTITY e0 '${STRAY}'><!ENTITY pulse "200">${doubling.join('')}]>`;
  const text = named('&e40;')
    .replace('<gpx ', `${doctype}<gpx `)
    .replace('>120<', '>&pulse;<');
  expect(await sessionsIn(text)).toMatchObject([
    {startAt: START, durationSec: 240, maxHr: 120},
  ]);
});

test('belongs to the day of its own time zone, or else of the phone', async () => {
  const zoned = GPX.replaceAll('.000Z', '.000000000+12:00');
  expect(await sessionsIn(zoned)).toMatchObject([
    {
      startAt: Date.parse('2026-09-11T20:00:00Z'),
      day: '2026-09-12',
      utcOffsetMin: 720,
    },
  ]);
  expect(await sessionsIn(GPX.replaceAll('T08', 'T02'))).toMatchObject([
    {day: '2026-09-11', utcOffsetMin: -420},
  ]);
});

test('leaves out fixes that say they are poor', async () => {
  const poor = withEachPoint(() => '<hAcc>80</hAcc>');
  expect(await sessionsIn(poor)).toMatchObject([
    {durationSec: 240, distanceM: null, avgHr: 120},
  ]);
});

test('uses a running distance, and not a distance for each step', async () => {
  const running = withEachPoint(
    index => `<gpxdata:distance>${index * 3}</gpxdata:distance>`,
  );
  const stepwise = withEachPoint(
    index => `<other:distance>${index % 4}</other:distance>`,
  );
  expect(await sessionsIn(running)).toMatchObject([{distanceM: 723}]);
  expect(await sessionsIn(stepwise)).toMatchObject([{distanceM: 600}]);
});

test('makes a session of each track, but not of a false start', async () => {
  const segments = [stretch(0, 5), stretch(60, 180), stretch(7200, 7500)];
  const tracks = gpxOf({segments}).replace(
    /<\/trkseg>\s+<trkseg>/g,
    '</trkseg></trk><trk><trkseg>',
  );
  expect(await sessionsIn(tracks)).toMatchObject([
    {durationSec: 120},
    {durationSec: 300},
  ]);
});

test('makes one session of a track that is written twice', async () => {
  const twice = GPX.replace(/<trk>[^]*<\/trk>/, '$&$&');
  expect(await sessionsIn(twice)).toEqual(await sessionsIn(GPX));
});

test.each([
  ['a track with no times', GPX.replace(/<time>.*/g, ''), 'planned route'],
  ['a route', GPX.replaceAll('trkpt', 'rtept'), 'planned route'],
  ['no points', '<gpx version="1.1"/>', 'is empty'],
  ['a broken tag', GPX.replace('</ele>', '</elf>'), 'damaged: line 6'],
  ['a point left open', GPX.replace('</trkpt>', ''), 'damaged: line 6'],
  ['a script left open', GPX.replace('<ele>', '<script>'), 'damaged: line 6'],
])('refuses %s', async (_, content, cause) => {
  await expect(findIn(content)).rejects.toThrow(cause);
});
