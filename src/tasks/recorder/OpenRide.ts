import type {Clock} from '../../device/Clock';
import type {Location, LocationAccess} from '../../device/Location';
import type {Phone} from '../../device/Phone';
import type {Store} from '../../store/Store';
import type {Session} from '../../training/records/session';
import type {PulseReadout} from '../../training/ride/livePulse';
import type {TrackReadout} from '../../training/ride/liveTrack';
import type {Ride} from '../../training/ride/ride';
import type {Span} from '../../training/ride/ridingTime';
import type {Samples} from '../../training/samples';
import type {Observed} from '../Observed';
import type {SensorLink} from '../sensor/sensorLink';

/** What the ride looks like this second. */
export type Live = TrackReadout &
  PulseReadout & {
    durationSec: number;
    /** Since Pause or Finish. */
    restedSec: number;
    location: LocationAccess;
    /** The app was stopped mid-ride, and waits for Resume or Finish. */
    interrupted: boolean;
  };

/** The ride from Start until it is saved or discarded. */
export type OpenRide = {
  horseId: string;
  state: Observed<Ride>;
  live: Observed<Live>;
  /** True while the ride cannot be written to the phone's storage. */
  storageFull: Observed<boolean>;
  pause(): void;
  /** Also undoes Finish. */
  resume(): void;
  /** Leads to the recovery if there is a pulse to follow, and to Review if not. */
  finish(): void;
  skipRecovery(): void;
  /** Notes the part to keep, and cuts nothing. */
  trim(span: Span | null): void;
  /** All that was measured up to Finish, and the recovery. */
  samples(): Samples;
  save(session: Session, samples: Samples): Promise<void>;
  discard(): Promise<void>;
};

/** What a ride is recorded with. */
export type RideKit = {
  store: Store;
  clock: Clock;
  location: Location;
  phone: Pick<Phone, 'vibrate' | 'keepRunning'>;
  link: SensorLink;
};
