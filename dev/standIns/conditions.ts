import type {BluetoothState} from '../../src/device/HeartRateSensor';
import type {LocationAccess} from '../../src/device/Location';
import type {Recording} from '../../src/training/recording';
import {ROUTES} from '../routes/routes';
import type {PulseSource, RideRig} from './rideRig';
import type {StrapCondition} from './sensor';

/** The world around the phone, as the dev panel sets it. */
export type Conditions = {
  route: keyof typeof ROUTES | Recording;
  /** How many times as fast as real time a ride goes. */
  speed: number;
  location: LocationAccess;
  /** What the rider answers when `location` is `askable`. */
  locationAnswer: LocationAccess;
  pulse: PulseSource;
  strap: StrapCondition;
  bluetooth: BluetoothState;
  airplaneMode: boolean;
};

export const USUAL_CONDITIONS: Conditions = {
  route: 'steady',
  speed: 1,
  location: 'granted',
  locationAnswer: 'granted',
  pulse: 'steady',
  strap: 'working',
  bluetooth: 'ready',
  airplaneMode: false,
};

/** Passes each change to its stand-in. Airplane mode is left to the entry point. */
export const applyConditions = (
  rig: RideRig,
  changes: Partial<Conditions>,
): void => {
  const pass = <T>(value: T | undefined, set: (value: T) => void): void => {
    if (value !== undefined) {
      set(value);
    }
  };
  pass(changes.route, route =>
    rig.location.setRoute(
      typeof route === 'string' ? ROUTES[route].make() : route,
    ),
  );
  pass(changes.speed, rig.setSpeed);
  pass(changes.location, rig.location.setAccess);
  pass(changes.locationAnswer, rig.location.setAnswer);
  pass(changes.pulse, rig.setPulseSource);
  pass(changes.strap, rig.sensor.setStrap);
  pass(changes.bluetooth, rig.sensor.setBluetooth);
};
