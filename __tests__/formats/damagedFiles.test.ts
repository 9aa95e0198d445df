import fc from 'fast-check';
import {gzipSync} from 'node:zlib';
import {csvOf} from '../../dev/files/csvFiles';
import {fitOf} from '../../dev/files/fitFiles';
import {gpxOf, tcxOf} from '../../dev/files/xmlFiles';
import {writeGpx} from '../../src/formats/rides/writeGpx';
import {startingAt} from '../../src/training/days';
import {PlainError} from '../../src/training/PlainError';
import {sessionSchema} from '../../src/training/records/session';
import {samplesOf} from '../../src/training/ride/samplesOf';
import {findIn, START, stretch} from '../support/files';
import {aSession} from '../support/records';

const sparse = (fromT, toT) =>
  stretch(fromT, toT, t => ({distanceM: 2.5 * t})).filter(
    (_, index) => index % 8 === 0,
  );
const RIDE = {segments: [sparse(0, 64), sparse(96, 160)]};
const exported = [
  ...writeGpx('Storm', startingAt(START, 60), samplesOf(RIDE).samples),
];

const SCRAPS = [
  '<',
  '>',
  '</',
  '"',
  "'",
  '<!--',
  '<![CDATA[',
  '<script>',
  '<?',
  '&',
  '\0',
  '\n',
  ',',
  ';',
  '-',
  ':',
  '9999999999',
  '1e308',
  '__proto__',
];

const harm = fc.record({
  place: fc.noBias(fc.nat({max: 9999})),
  removed: fc.constantFrom(0, 1, 1, 4, 60, 1e6),
  put: fc.oneof(
    fc.constantFrom('', ...SCRAPS),
    fc.uint8Array({minLength: 1, maxLength: 4}),
  ),
});

const harmed = (bytes, {place, removed, put}) => {
  const from = Math.floor((bytes.length * place) / 10_000);
  return Buffer.concat([
    bytes.subarray(0, from),
    Buffer.from(put),
    bytes.subarray(from + removed),
  ]);
};

const faultsOf = ({start, figures, remarks, discipline}) =>
  sessionSchema.safeParse({
    ...aSession(),
    ...start,
    ...figures,
    ...remarks,
    discipline: discipline ?? 'hacking',
  }).error?.issues ?? [];

test.each([
  ['GPX', gpxOf(RIDE)],
  ['exported GPX', exported.map(({text}) => text).join('')],
  ['gzipped GPX', gzipSync(gpxOf(RIDE))],
  ['TCX', tcxOf(RIDE)],
  ['FIT with no checksum', fitOf(RIDE).fill(0, -2)],
  ['CSV', csvOf(4)],
])(
  'a damaged %s gives valid sessions or a plain refusal',
  async (_, sample) => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(harm, {minLength: 1, maxLength: 3}),
        async harms => {
          const faults = await findIn(
            harms.reduce(harmed, Buffer.from(sample)),
          ).then(
            ({sessions}) => sessions.flatMap(faultsOf),
            error => (error instanceof PlainError ? [] : [error]),
          );
          expect(faults).toEqual([]);
        },
      ),
      {seed: 7, numRuns: 300},
    );
  },
);
