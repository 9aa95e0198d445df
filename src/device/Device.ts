import type {Billing} from './Billing';
import type {Clock} from './Clock';
import type {Files} from './Files';
import type {HeartRateSensor} from './HeartRateSensor';
import type {Location} from './Location';
import type {Phone} from './Phone';
import type {Preferences} from './Preferences';
import type {Views} from './Views';

/** The hardware and the operating system. */
export type Device = {
  preferences: Preferences;
  rideClock: Clock;
  location: Location;
  sensor: HeartRateSensor;
  billing: Billing;
  files: Files;
  phone: Phone;
  views: Views;
};
