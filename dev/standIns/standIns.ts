import type {Services} from '../../src/tasks/Services';
import {ROUTES} from '../routes/routes';
import {fakeBilling} from './billing';
import type {Conditions} from './conditions';
import {rideRig} from './rideRig';

export type Controls = {
  set: (changes: Partial<Conditions>) => void;
  renewPremium: () => void;
  expirePremium: () => void;
};

type StandIns = Pick<
  Services,
  'rideClock' | 'location' | 'sensor' | 'billing'
> & {controls: Controls};

const pass = <T>(value: T | undefined, set: (value: T) => void): void => {
  if (value !== undefined) {
    set(value);
  }
};

/** What every dev entry hands to the app in place of a horse and an app store. Airplane mode is the entry's to provide. */
export const standInsUnder = (conditions: Conditions): StandIns => {
  const {rideClock, location, sensor, setSpeed, setPulseSource} = rideRig();
  const billing = fakeBilling();

  const set: Controls['set'] = changes => {
    pass(changes.route, route =>
      location.setRoute(
        typeof route === 'string' ? ROUTES[route].make() : route,
      ),
    );
    pass(changes.speed, setSpeed);
    pass(changes.location, location.setAccess);
    pass(changes.locationAnswer, location.setAnswer);
    pass(changes.pulse, setPulseSource);
    pass(changes.strap, sensor.setStrap);
    pass(changes.bluetooth, sensor.setBluetooth);
    pass(changes.billing, billing.setOutcome);
    pass(changes.storeSells, billing.setOffered);
  };
  set(conditions);

  return {
    rideClock,
    location,
    sensor,
    billing,
    controls: {set, renewPremium: billing.renew, expirePremium: billing.expire},
  };
};
