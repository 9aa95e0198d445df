import {steadyRoute} from '../../../dev/routes/routes';
import {recordingPhone, reviewOf, START} from '../../support/recorders';

const HOUR = 3600_000;
const FIXES = steadyRoute().segments[0];

test.each([-HOUR, -5000, HOUR])(
  'setting the clock by %i ms mid-ride moves the start and no figure',
  async leap => {
    const phone = await recordingPhone();
    const ride = phone.start();
    await phone.pass(100);
    phone.rideClock.setNow(phone.rideClock.now() + leap);
    await phone.pass(100);
    ride.finish();
    const {session, samples} = reviewOf(ride);
    expect(session).toMatchObject({startAt: START + leap, durationSec: 200});
    expect(session.distanceM).toBeCloseTo(500, -1.2);
    expect(samples.heart).toHaveLength(200);
  },
);

test('the time that a phone sleeps through an indoor ride counts', async () => {
  const phone = await recordingPhone({paired: false});
  const ride = phone.start({indoor: true});
  await phone.pass(10);
  phone.rideClock.setNow(START + 2700_000);
  ride.finish();
  expect(reviewOf(ride).session).toMatchObject({
    startAt: START,
    durationSec: 2700,
  });
});

test('a clock set back while the app was dead turns no time back', async () => {
  const first = await recordingPhone();
  first.start();
  await first.pass(100);
  const phone = await first.reopenAfter(-3600);
  const ride = phone.recorder.ride.get();
  ride.resume();
  await phone.pass(100);
  expect(ride.live.get().durationSec).toBe(200);
  expect(ride.samples().heart).toHaveLength(200);
});

const rideWith = async deliver => {
  const phone = await recordingPhone({route: null});
  const ride = phone.start();
  for (let second = 0; second <= 200; second += 1) {
    deliver(second).forEach(phone.location.send);
    await phone.pass(1);
  }
  ride.finish();
  return reviewOf(ride);
};

test.each([-180_000, 180_000])(
  'fixes stamped %i ms from the phone’s clock are measured all the same',
  async offset => {
    const {session} = await rideWith(second => [
      {...FIXES[second], at: FIXES[second].at + offset},
    ]);
    expect(session.distanceM).toBeCloseTo(500, -1.4);
  },
);

test('fixes that arrive in batches keep their own times', async () => {
  const {session, samples} = await rideWith(second =>
    second > 0 && second % 20 === 0 ? FIXES.slice(second - 20, second) : [],
  );
  expect(samples.track).toHaveLength(100);
  expect(session.maxSpeedKmh).toBeLessThan(11);
});

test('a fix cached before Start is left out', async () => {
  const cached = {...FIXES[100], at: START - 600_000};
  const {session} = await rideWith(second => [second ? FIXES[second] : cached]);
  expect(session.distanceM).toBeCloseTo(500, -1.4);
});
