import type {Server} from '../../cloud/Server';
import type {Store} from '../../store/Store';
import type {PlainError} from '../../training/PlainError';

/** The two ends of a sync, and the way to tell the rider of a problem between them. */
export type Link = {
  store: Store;
  server: Server;
  report: (problem: PlainError) => void;
};
