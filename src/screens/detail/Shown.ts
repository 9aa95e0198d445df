import type {StoredSession} from '../../store/sessions';
import type {StabledHorse} from '../../training/premium';
import type {Units} from '../../training/records/profile';

/** What the parts of Session Detail show: a session, its horse, and the reader's units. */
export type Shown = {session: StoredSession; horse: StabledHorse; units: Units};
