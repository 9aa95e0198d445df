import type {Cloud} from '../cloud/Cloud';
import type {Billing} from '../device/Billing';
import type {Clock} from '../device/Clock';
import type {Files} from '../device/Files';
import type {HeartRateSensor} from '../device/HeartRateSensor';
import type {Location} from '../device/Location';
import type {Phone} from '../device/Phone';
import type {Preferences} from '../device/Preferences';
import type {Views} from '../device/Views';
import type {OpenSqlFile} from '../store/SqlFile';

/** All that the app needs from outside itself. An entry point hands it to `<App>`. */
export type Services = {
  openSqlFile: OpenSqlFile;
  preferences: Preferences;
  cloud: Cloud;
  rideClock: Clock;
  location: Location;
  sensor: HeartRateSensor;
  billing: Billing;
  files: Files;
  phone: Phone;
  views: Views;
};
