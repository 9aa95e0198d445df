import {rideRig} from '../../dev/standIns/rideRig';
import {steppedRig} from '../../dev/standIns/steppedRig';
import {openRecorder} from '../../src/tasks/recorder/recorder';
import {reviewOf, START} from '../support/recorders';
import {storeWithHorse} from '../support/stores';

afterEach(() => jest.useRealTimers());

/** The 20 minute route, finished 5 real seconds after its end. */
const replayedAt = async speed => {
  const store = await storeWithHorse();
  jest.useFakeTimers({now: START});
  const rig = rideRig();
  rig.setSpeed(speed);
  const recorder = await openRecorder(store, {...steppedRig(0), ...rig});
  const ride = recorder.start('storm', false);
  jest.advanceTimersByTime(1200_000 / speed + 5000);
  ride.finish();
  return reviewOf(ride);
};

test('a fast replay gives the figures of a slow one, and ends now', async () => {
  const slow = await replayedAt(1);
  const fast = await replayedAt(300);
  expect(fast.samples).toEqual(slow.samples);
  expect(slow.session).toMatchObject({startAt: START, durationSec: 1205});
  expect(fast.session.startAt).toBe(Date.now() - 1205_000);
});
