import {v4 as uuid} from 'uuid';
import {preferencesOf} from '../../device/Preferences';
import type {Store} from '../../store/Store';
import {getUnsavedRide} from '../../store/unsavedRide';
import type {RideNotes} from '../../store/unsavedRide';
import {newRide, paused} from '../../training/ride/ride';
import {observed} from '../Observed';
import type {Observed} from '../Observed';
import {sensorLink} from '../sensor/sensorLink';
import type {SensorLink} from '../sensor/sensorLink';
import {strapMemory} from '../sensor/strapMemory';
import type {Services} from '../Services';
import type {OpenRide, RideKit} from './OpenRide';
import {runRide} from './runRide';

export type RecorderServices = Pick<
  Services,
  'rideClock' | 'location' | 'sensor' | 'preferences'
> &
  Pick<RideKit, 'phone'>;

export type Recorder = {
  ride: Observed<OpenRide | null>;
  /** There is one ride at a time: while one is open, this gives that one. */
  start(horseId: string, indoor: boolean): OpenRide;
  linkOf(horseId: string): SensorLink;
};

/** An account's recorder, with the ride that was open when the app last stopped. */
export const openRecorder = async (
  store: Store,
  {rideClock: clock, location, sensor, preferences, phone}: RecorderServices,
): Promise<Recorder> => {
  const ride = observed<OpenRide | null>(null);
  const links = new Map<string, SensorLink>();
  const own = preferencesOf(preferences, store.userId);

  const linkOf = (horseId: string): SensorLink => {
    const link =
      links.get(horseId) ??
      sensorLink(sensor, clock, strapMemory(own, horseId));
    links.set(horseId, link);
    return link;
  };

  const run = (notes: RideNotes): OpenRide => {
    const link = linkOf(notes.ride.horseId);
    const open = runRide({store, clock, location, phone, link}, notes, () =>
      ride.set(null),
    );
    ride.set(open);
    return open;
  };

  const left = await store.read(getUnsavedRide);
  if (left) {
    run({...left, ride: paused(left.ride, left.aliveT)});
  }

  return {
    ride,
    start: (horseId, indoor) =>
      ride.get() ??
      run({
        ride: newRide({id: uuid(), horseId, indoor}, clock.now()),
        aliveT: 0,
        fixes: [],
        heart: [],
      }),
    linkOf,
  };
};
