import type {Observed} from '../../../tasks/Observed';
import type {Moment} from '../../../training/analysis/moment';

/** The moment under the finger. It is not React state, so a move renders only the views that watch it. */
export type Cursor = Observed<Moment | null>;
