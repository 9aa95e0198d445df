import type {Store} from '../../src/store/Store';
import {openRecorder} from '../../src/tasks/recorder/recorder';
import type {Recording} from '../../src/training/recording';
import {rideSession} from '../../src/training/ride/rideSession';
import {STRAPS} from '../standIns/sensor';
import {steppedRig} from '../standIns/steppedRig';

/** Plays a recording through the stand-ins into the real recorder, and saves the ride. */
export const rideLive = async (
  {segments}: Recording,
  store: Store,
  horseId: string,
): Promise<void> => {
  const rig = steppedRig(segments[0][0].at);
  const {rideClock: clock, location, sensor} = rig;
  const waitUntil = (at: number): void =>
    clock.advance(Math.max(0, at - clock.now()));

  sensor.setPulse(null);
  const recorder = await openRecorder(store, rig);
  await recorder.linkOf(horseId).choose(STRAPS[0]);
  const ride = recorder.start(horseId, false);

  for (const readings of segments) {
    waitUntil(readings[0].at);
    ride.resume();
    for (const {at, lat, lon, accuracyM, bpm} of readings) {
      waitUntil(at);
      if (lat !== null && lon !== null) {
        location.send({at, lat, lon, accuracyM});
      }
      if (bpm !== null) {
        sensor.send(bpm);
      }
    }
    ride.pause();
  }
  ride.finish();

  const {session, samples} = rideSession(ride.state.get(), ride.samples(), {
    horseId,
    ownerId: store.userId,
    discipline: 'hacking',
  });
  await ride.save(session, samples);
};
