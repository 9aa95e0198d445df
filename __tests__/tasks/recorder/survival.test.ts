import fc from 'fast-check';
import {memorySqlFile} from '../../../dev/node/sqlFiles';
import {steppedRig} from '../../../dev/standIns/steppedRig';
import {findSessions} from '../../../src/store/sessions';
import {getUnsavedRide} from '../../../src/store/unsavedRide';
import {TROUBLE} from '../../../src/tasks/recorder/alerts';
import {lastingRecorder} from '../../../src/tasks/recorder/lastingRecorder';
import {leaseStore} from '../../../src/tasks/storeLeases';
import {recordingPhone, reviewOf, START} from '../../support/recorders';
import {settled} from '../../support/waiting';

const act = fc.record({
  press: fc.constantFrom('resume', 'resume', 'pause', 'finish', 'skipRecovery'),
  seconds: fc.integer({min: 1, max: 40}),
});
const life = fc.record({
  acts: fc.array(act, {minLength: 1, maxLength: 4}),
  lastStatements: fc.integer({min: 0, max: 12}),
  deadSec: fc.constantFrom(1, 90, 3 * 86_400),
});

test('killed at any moment, even mid-write, the ride comes back with at most 5 s lost', async () => {
  const killed = fc.asyncProperty(
    fc.array(life, {minLength: 1, maxLength: 3}),
    async lives => {
      let phone = await recordingPhone();
      let ride = phone.start();
      await phone.pass(20);
      for (const {acts, lastStatements, deadSec} of lives) {
        for (const {press, seconds} of acts) {
          ride[press]();
          await phone.pass(seconds);
        }
        phone.disk.statementsLeft = lastStatements;
        for (
          let left = 10;
          left > 0 && phone.disk.statementsLeft >= 0;
          left -= 1
        ) {
          await phone.pass(1);
        }
        const before = {
          ...ride.state.get(),
          ...ride.live.get(),
          ...ride.samples(),
        };

        phone = await phone.reopenAfter(deadSec);
        ride = phone.recorder.ride.get();
        const {durationSec, distanceM} = ride.live.get();
        const {heart, pauses} = ride.samples();
        expect(ride.state.get()).toMatchObject({id: before.id, startAt: START});
        expect(ride.state.get().phase).not.toBe('riding');
        expect(pauses).toEqual(before.pauses);
        expect(before.durationSec - durationSec).toBeGreaterThanOrEqual(0);
        expect(before.durationSec - durationSec).toBeLessThanOrEqual(5);
        expect(Math.abs(before.distanceM - distanceM)).toBeLessThan(5 * 2.5);
        expect(heart).toEqual(before.heart.slice(0, heart.length));
        expect(before.heart.length - heart.length).toBeLessThanOrEqual(5);
      }
    },
  );
  await fc.assert(killed, {seed: 4, numRuns: 40});
}, 60_000);

test.each([0, 2, 4, 6, 8, 10, 12, 40])(
  'killed %i statements into Save, there is a ride or a session, never both or neither',
  async statements => {
    const phone = await recordingPhone({paired: false});
    const ride = phone.start();
    await phone.pass(70);
    ride.finish();
    await settled();
    phone.disk.statementsLeft = statements;
    ride.save(reviewOf(ride).session, reviewOf(ride).samples);
    await settled();

    const {recorder, store} = await phone.reopenAfter(5);
    const saved = await store.read(db => findSessions(db));
    const open = recorder.ride.get()
      ? [reviewOf(recorder.ride.get()).session]
      : [];
    expect([...saved, ...open]).toMatchObject([{durationSec: 70}]);
  },
);

test('dead time is a pause, and nothing runs until Resume', async () => {
  const first = await recordingPhone();
  first.start();
  await first.pass(100);
  const phone = await first.reopenAfter(300);
  const ride = phone.recorder.ride.get();
  expect(ride.live.get().interrupted).toBe(true);
  expect(phone.runningFor).toEqual([]);

  ride.resume();
  await phone.pass(100);
  expect(ride.live.get()).toMatchObject({
    durationSec: 200,
    bpm: 120,
    interrupted: false,
  });
  expect(ride.samples().pauses).toEqual([{fromT: 100, toT: 400}]);
});

test('killed in recovery, the rest of it is still measured', async () => {
  const first = await recordingPhone();
  const killed = first.start();
  await first.pass(60);
  killed.finish();
  await first.pass(70);
  const phone = await first.reopenAfter(480);
  await phone.pass(51);
  expect(reviewOf(phone.recorder.ride.get()).session).toMatchObject({
    recovery: {after1: 120, after2: null, after5: null},
    recoveryHr: 120,
  });
});

test('a full disk is told and retried, and loses nothing', async () => {
  const phone = await recordingPhone();
  const ride = phone.start();
  await phone.pass(20);
  phone.disk.full = true;
  await phone.pass(300);
  expect(ride.storageFull.get()).toBe(true);
  expect(phone.vibrations).toEqual([TROUBLE]);
  ride.skipRecovery();
  const {session, samples} = reviewOf(ride);
  await expect(ride.save(session, samples)).rejects.toThrow(
    'Free some storage',
  );

  phone.disk.full = false;
  await phone.pass(3);
  expect(ride.storageFull.get()).toBe(false);
  const {recorder} = await phone.reopenAfter(5);
  expect(reviewOf(recorder.ride.get())).toEqual({session, samples});
}, 20_000);

test('a ride keeps its store open when the screens let go of it', async () => {
  const services = {...steppedRig(START), openSqlFile: memorySqlFile};
  const screens = leaseStore(memorySqlFile, 'rider');
  const store = await screens.opening;
  const ride = (await lastingRecorder(store, services)).start('storm', true);
  screens.release();
  await settled();
  services.rideClock.advance(30_000);
  await settled();
  expect((await store.read(getUnsavedRide)).aliveT).toBe(30);

  const again = leaseStore(memorySqlFile, 'rider');
  const recorder = await lastingRecorder(await again.opening, services);
  expect(recorder.ride.get()).toBe(ride);
  again.release();
  await ride.discard();
  await settled();
  await expect(store.read(getUnsavedRide)).rejects.toThrow();
});
