import type {Stop} from '../../device/Clock';
import {getPulseLimits} from '../../store/unsavedRide';
import type {PulseLimits} from '../../training/ride/livePulse';
import type {Ride} from '../../training/ride/ride';
import {whileOn} from '../whileOn';
import {gpsFeed} from './gpsFeed';
import type {GpsListener} from './gpsFeed';
import type {RideKit} from './OpenRide';

export type Listening = 'off' | 'pulse' | 'pulseAndGps';

type RideListener = GpsListener & {
  onSecond(): void;
  onPulse(bpm: number): void;
  onLimits(limits: PulseLimits): void;
};

const stopAll =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach(stop => stop());

/** A switch for all that must run while a ride is measured. */
export const instrumentsOf = (
  {store, clock, location, phone, link}: RideKit,
  {horseId, indoor}: Ride,
  listener: RideListener,
): ((listening: Listening) => void) => {
  const pulse = whileOn(() =>
    stopAll(
      phone.keepRunning(indoor ? 'sensor' : 'location'),
      link.hold(listener.onPulse),
      clock.every(1000, listener.onSecond),
      // The last known limits stand if the horse is deleted or cannot be read.
      store.watch(
        db => getPulseLimits(db, horseId),
        limits => limits && listener.onLimits(limits),
        () => undefined,
      ),
    ),
  );
  const gps = whileOn(() => gpsFeed(location, clock, listener));

  return listening => {
    pulse(listening !== 'off');
    gps(listening === 'pulseAndGps');
  };
};
