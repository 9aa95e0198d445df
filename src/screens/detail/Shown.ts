import type {StoredSession} from '../../store/sessions';
import type {StabledHorse} from '../../training/premium';
import type {Units} from '../../training/records/profile';
import type {Samples} from '../../training/samples';

/** What the parts of Session Detail show: a session, its horse, and the reader's units. */
export type Shown = {session: StoredSession; horse: StabledHorse; units: Units};

export type ShownRide = Shown & {samples: Samples};
