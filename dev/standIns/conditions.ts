import type {BluetoothState} from '../../src/device/HeartRateSensor';
import type {LocationAccess} from '../../src/device/Location';
import type {Recording} from '../../src/training/recording';
import type {ROUTES} from '../routes/routes';
import type {BillingOutcome} from './billing';
import type {PulseSource} from './rideRig';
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
  billing: BillingOutcome;
  /** False on a device that cannot buy, as on Android. */
  storeSells: boolean;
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
  billing: 'succeed',
  storeSells: true,
  airplaneMode: false,
};
