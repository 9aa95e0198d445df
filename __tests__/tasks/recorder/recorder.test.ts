import {hackRoute} from '../../../dev/routes/routes';
import {unpackSamples} from '../../../src/formats/packedSamples';
import {deleteHorse} from '../../../src/store/horses';
import {getPackedSamples} from '../../../src/store/samples';
import {outbox} from '../../../src/store/schema/sync';
import {findSessions} from '../../../src/store/sessions';
import {getUnsavedRide} from '../../../src/store/unsavedRide';
import {OVER_CEILING, TROUBLE} from '../../../src/tasks/recorder/alerts';
import {figuresOf} from '../../../src/training/ride/figuresOf';
import {samplesOf} from '../../../src/training/ride/samplesOf';
import {recordingPhone, reviewOf, START} from '../../support/recorders';
import {settled} from '../../support/waiting';

const phaseOf = ride => ride.state.get().phase;

test('a ride is recorded, recovers for 10 minutes, and is saved once', async () => {
  const phone = await recordingPhone();
  const ride = phone.start();
  await phone.pass(1200);
  expect(ride.live.get()).toMatchObject({durationSec: 1200, bpm: 120});
  expect(ride.live.get().speedKmh).toBeCloseTo(9, -0.4);
  expect(phone.start()).toBe(ride);

  ride.finish();
  await phone.pass(600);
  expect(phaseOf(ride)).toBe('recovery');
  expect(phone.runningFor).toEqual(['location']);
  await phone.pass(1);
  expect(phaseOf(ride)).toBe('review');
  expect(phone.runningFor).toEqual([]);

  const queued = await phone.store.read(db => db.select().from(outbox));
  expect(queued.map(row => row.type)).toEqual(['horse']);
  expect(await phone.store.read(db => findSessions(db))).toEqual([]);

  const {session, samples} = reviewOf(ride);
  await Promise.all([ride.save(session, samples), ride.save(session, samples)]);
  const saved = await phone.store.read(db => findSessions(db));
  expect(saved).toMatchObject([
    {startAt: START, durationSec: 1200, avgHr: 120, recoveryHr: 120},
  ]);
  expect(saved[0].distanceM).toBeCloseTo(3000, -1.5);
  const packed = await phone.store.read(db => getPackedSamples(db, saved[0]));
  expect(saved[0]).toMatchObject(figuresOf(unpackSamples(packed)));
  expect(phone.recorder.ride.get()).toBeNull();
  expect(await phone.store.read(getUnsavedRide)).toBeNull();
});

test('a ride gives the same figures recorded in a rush as imported', async () => {
  const route = hackRoute(30);
  const phone = await recordingPhone({route});
  const ride = phone.start();
  phone.rideClock.advance(1800_000);
  ride.finish();
  expect(ride.samples().track).toEqual(samplesOf(route).samples.track);
});

test('with no sensor there is no recovery step', async () => {
  const phone = await recordingPhone({paired: false});
  const ride = phone.start();
  await phone.pass(90);
  ride.finish();
  expect(phaseOf(ride)).toBe('review');
  expect(reviewOf(ride).session).toMatchObject({avgHr: null, recovery: null});
});

test('a skipped recovery keeps its partial curve', async () => {
  const phone = await recordingPhone();
  const ride = phone.start();
  await phone.pass(60);
  ride.finish();
  await phone.pass(130);
  ride.skipRecovery();
  expect(reviewOf(ride).session).toMatchObject({
    durationSec: 60,
    recoveryHr: null,
    recovery: {atFinish: 120, after1: 120, after2: 120, after5: null},
  });
});

test('a pause counts nothing, keeps the pulse, and times its fall', async () => {
  const phone = await recordingPhone();
  const ride = phone.start();
  await phone.pass(100);
  ride.pause();
  await phone.pass(39);
  phone.sensor.setPulse(() => 64);
  await phone.pass(15);
  expect(ride.live.get().targetSec).toBeNull();
  await phone.pass(46);
  expect(ride.live.get()).toMatchObject({
    durationSec: 100,
    restedSec: 100,
    bpm: 64,
    targetSec: 40,
  });
  ride.resume();
  phone.sensor.setPulse(() => 120);
  await phone.pass(100);
  ride.finish();

  const {session, samples} = reviewOf(ride);
  expect(samples.pauses).toEqual([{fromT: 100, toT: 200}]);
  expect(samples.heart).toHaveLength(300);
  expect(session).toMatchObject({durationSec: 200, avgHr: 120});
  expect(session.distanceM).toBeCloseTo(500, -1.4);
});

test('riding on with the ride still paused is told once', async () => {
  const phone = await recordingPhone();
  const ride = phone.start();
  ride.pause();
  await phone.pass(100);
  expect(phone.vibrations).toEqual([]);
  await phone.pass(100);
  expect(ride.live.get().strayed).toBe(true);
  expect(phone.vibrations).toEqual([TROUBLE]);
  ride.resume();
  await phone.pass(2);
  expect(ride.live.get().strayed).toBe(false);
});

test('Finish in a pause counts the recovery from the start of the pause', async () => {
  const phone = await recordingPhone();
  const ride = phone.start();
  await phone.pass(60);
  ride.pause();
  await phone.pass(500);
  ride.finish();
  await phone.pass(101);
  expect(phaseOf(ride)).toBe('review');
  expect(reviewOf(ride).session).toMatchObject({
    durationSec: 60,
    recoveryHr: 120,
  });
});

test('Finish can be undone, and the time since is a pause', async () => {
  const phone = await recordingPhone({paired: false});
  const ride = phone.start();
  await phone.pass(100);
  ride.finish();
  ride.trim({fromT: 10, toT: 80});
  await phone.pass(50);
  ride.resume();
  await phone.pass(100);
  ride.finish();
  expect(ride.samples().pauses).toEqual([{fromT: 100, toT: 150}]);
  expect(reviewOf(ride).session.durationSec).toBe(200);
  expect(reviewOf(ride).session.distanceM).toBeCloseTo(500, -1.4);
});

test('an indoor ride has time and heart rate and never uses GPS', async () => {
  const phone = await recordingPhone();
  const ride = phone.start({indoor: true});
  await phone.pass(90);
  expect(phone.location.playhead()).toBeNull();
  expect(phone.runningFor).toEqual(['sensor']);
  ride.finish();
  expect(reviewOf(ride).session).toMatchObject({
    durationSec: 90,
    distanceM: null,
    avgHr: 120,
  });
});

test('a ride over 24 h is kept, and saves once it is trimmed', async () => {
  const phone = await recordingPhone({paired: false});
  const ride = phone.start({indoor: true});
  phone.rideClock.setNow(START + 25 * 3600_000);
  ride.finish();
  const save = () => ride.save(reviewOf(ride).session, reviewOf(ride).samples);
  await expect(save()).rejects.toThrow('A session lasts from 1 min to 24 h.');
  await settled();
  expect((await phone.store.read(getUnsavedRide)).ride.stoppedT).toBe(90_000);

  ride.trim({fromT: 600, toT: 4200});
  await save();
  expect(await phone.store.read(db => findSessions(db))).toMatchObject([
    {startAt: START + 600_000, durationSec: 3600},
  ]);
});

test('a discarded ride leaves nothing behind', async () => {
  const phone = await recordingPhone();
  const ride = phone.start();
  phone.rideClock.advance(30_000);
  await ride.discard();
  await phone.pass(10);
  expect(await phone.store.read(getUnsavedRide)).toBeNull();
  expect(phone.runningFor).toEqual([]);

  phone.start();
  await settled();
  expect(await phone.store.read(getUnsavedRide)).toMatchObject({
    fixes: [],
    heart: [],
  });
});

test('a ride outlives its horse', async () => {
  const phone = await recordingPhone();
  phone.start();
  await phone.pass(40);
  await phone.store.write(db => deleteHorse(db, 'storm'));
  await phone.pass(40);
  const {recorder} = await phone.reopenAfter(5);
  expect(recorder.ride.get().live.get().durationSec).toBe(80);
});

test('withdrawn location is told, and taken up again when it is back', async () => {
  const phone = await recordingPhone();
  const ride = phone.start();
  await phone.pass(40);
  phone.location.setAccess('blocked');
  await phone.pass(40);
  expect(ride.live.get()).toMatchObject({
    location: 'blocked',
    durationSec: 80,
    speedKmh: null,
    bpm: 120,
  });
  expect(phone.vibrations).toEqual([TROUBLE]);
  phone.location.setAccess('granted');
  await phone.pass(40);
  expect(ride.live.get().location).toBe('granted');
  expect(ride.live.get().speedKmh).toBeGreaterThan(7);
});

test('passing the ceiling vibrates, and again each minute that it lasts', async () => {
  const phone = await recordingPhone({horse: {ceilingHr: 120}});
  const ride = phone.start();
  await phone.pass(30);
  expect(phone.vibrations).toEqual([]);
  phone.sensor.setPulse(() => 121);
  await phone.pass(30);
  expect(ride.live.get().overCeiling).toBe(true);
  expect(phone.vibrations).toEqual([OVER_CEILING]);
  await phone.pass(40);
  expect(phone.vibrations).toEqual([OVER_CEILING, OVER_CEILING]);
});

test('a lost sensor vibrates once and leaves a gap', async () => {
  const phone = await recordingPhone();
  const ride = phone.start();
  await phone.pass(60);
  phone.sensor.setStrap('dropped');
  await phone.pass(60);
  phone.sensor.setStrap('working');
  await phone.pass(60);
  ride.finish();
  expect(phone.vibrations).toEqual([TROUBLE]);
  expect(reviewOf(ride).session).toMatchObject({
    durationSec: 180,
    bpmSeconds: {lowestBpm: 120, seconds: [117]},
  });
});
