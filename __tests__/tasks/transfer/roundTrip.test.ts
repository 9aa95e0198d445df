import fc from 'fast-check';
import {simulateRoute} from '../../../dev/routes/simulateRoute';
import {withRecovery} from '../../../dev/routes/withRecovery';
import {packSamples, unpackSamples} from '../../../src/formats/packedSamples';
import {saveRecords} from '../../../src/store/records';
import {getPackedSamples} from '../../../src/store/samples';
import {saveSession} from '../../../src/store/sessions';
import {exportLog, exportRide} from '../../../src/tasks/transfer/exportFiles';
import {startingAt} from '../../../src/training/days';
import {
  aspectsOf,
  DISCIPLINES,
  WORK_KINDS,
} from '../../../src/training/disciplines';
import {figuresOf} from '../../../src/training/ride/figuresOf';
import {samplesOf} from '../../../src/training/ride/samplesOf';
import {
  exportingFrom,
  importInto,
  picked,
  START,
  storedSessions,
} from '../../support/files';
import {aHorse, aSession} from '../../support/records';
import {storeWithHorse} from '../../support/stores';
import {inTimeZone} from '../../support/timeZones';

inTimeZone('America/Santiago');

const whole = (min, max) => fc.integer({min, max});
const offset = fc.constantFrom(-720, -210, 0, 60, 345, 840);

const exported = async (store, write) => {
  const exporting = exportingFrom(store);
  await write(exporting);
  return exporting.shared[0].bytes;
};

const onAnotherPhone = async bytes => {
  const store = await storeWithHorse();
  const {files} = await importInto(store, [picked('file', bytes)]);
  expect(files[0].findings?.problems ?? files[0].refusal).toEqual([]);
  return store;
};

const rides = fc.record({
  legs: fc.array(
    fc.record({
      kmh: fc.constantFrom(0, 6, 13, 24, 45),
      seconds: whole(1, 90),
      paused: fc.boolean(),
    }),
    {maxLength: 6},
  ),
  seed: whole(1, 1e6),
  startAt: whole(START - 3e10, START),
  utcOffsetMin: offset,
  lost: fc.constantFrom({}, {bpm: null}, {lat: null, lon: null}),
  lostFromSec: fc.constantFrom(0, 30),
  recovers: fc.boolean(),
  name: fc.string({unit: 'binary', maxLength: 20}),
});

test('a ride comes back from GPX with every sample and figure', () =>
  fc.assert(
    fc.asyncProperty(rides, async ride => {
      const legs = [{kmh: 9, seconds: 61}, ...ride.legs, {kmh: 6, seconds: 9}];
      const segments = simulateRoute(legs, ride).segments.map(readings =>
        readings.map((reading, index) => ({
          ...reading,
          ...(index >= ride.lostFromSec && ride.lost),
        })),
      );
      const {samples} = samplesOf({segments});
      const recovers = ride.recovers && samples.heart.length > 0;
      const packed = packSamples(
        recovers ? withRecovery(samples, 90) : samples,
      );
      const facts = {
        ...startingAt(ride.startAt, ride.utcOffsetMin),
        ...figuresOf(unpackSamples(packed)),
      };
      const store = await storeWithHorse();
      await store.write(db =>
        saveSession(db, {...aSession(), ...facts}, packed),
      );
      const [session] = await storedSessions(store);

      const other = await onAnotherPhone(
        await exported(store, to =>
          exportRide(to, aHorse({name: ride.name}), session),
        ),
      );
      const [back] = await storedSessions(other);
      expect(back).toMatchObject(facts);
      expect(
        unpackSamples(await other.read(db => getPackedSamples(db, back))),
      ).toEqual(unpackSamples(packed));
      await Promise.all([store.close(), other.close()]);
    }),
    {seed: 7, numRuns: 25},
  ));

const AWKWARD = [...'=+-@\'",; \t\r\n`\uFFFD', '1', 'n/a', 'e\u0301', '🐴'];

const sessions = fc.constantFrom(...DISCIPLINES).chain(discipline =>
  fc.record({
    discipline: fc.constant(discipline),
    startSec: whole(1e9, START / 1000),
    utcOffsetMin: offset,
    durationSec: whole(60, 86_400),
    distanceM: fc.option(whole(0, 2_000_000)),
    maxSpeedKmh: fc.option(whole(0, 700).map(tenths => tenths / 10)),
    avgHr: fc.option(whole(20, 260)),
    maxHr: fc.option(whole(20, 260)),
    recoveryHr: fc.option(whole(20, 260)),
    effort: fc.option(whole(1, 10)),
    kind: fc.option(fc.constantFrom(...WORK_KINDS)),
    ratings: fc.dictionary(
      fc.constantFrom(...aspectsOf(discipline)),
      whole(1, 5),
      {noNullPrototype: true},
    ),
    notes: fc.oneof(
      fc.string({unit: fc.constantFrom(...AWKWARD)}),
      fc.string({unit: 'grapheme'}),
    ),
  }),
);
const styles = fc.record({
  units: fc.constantFrom('km', 'mi'),
  decimalMark: fc.constantFrom('.', ','),
});
const logs = fc.uniqueArray(sessions, {
  minLength: 1,
  selector: ({startSec}) => startSec,
});

test('a log comes back from CSV with every column', () =>
  fc.assert(
    fc.asyncProperty(logs, styles, async (log, style) => {
      const columns = log
        .map(({startSec, ...rest}) => ({
          ...rest,
          ...startingAt(startSec * 1000, rest.utcOffsetMin),
        }))
        .sort((a, b) => a.day.localeCompare(b.day) || a.startAt - b.startAt);
      const store = await storeWithHorse();
      await store.write(db =>
        saveRecords(
          db,
          'session',
          columns.map(each => ({...aSession(), ...each})),
        ),
      );
      const csvOf = from =>
        exported(from, to => exportLog(to, aHorse(), style));

      const csv = await csvOf(store);
      const other = await onAnotherPhone(csv);
      const back = (await storedSessions(other)).map(session => ({
        ...session,
        distanceM: session.distanceM && Math.round(session.distanceM),
        maxSpeedKmh:
          session.maxSpeedKmh && Math.round(session.maxSpeedKmh * 10) / 10,
      }));
      expect(back).toMatchObject(columns);
      expect(String(await csvOf(other))).toBe(String(csv));
      await Promise.all([store.close(), other.close()]);
    }),
    {seed: 7, numRuns: 40},
  ));
