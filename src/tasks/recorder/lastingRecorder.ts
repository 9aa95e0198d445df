import type {Store} from '../../store/Store';
import type {Services} from '../Services';
import {leaseStore} from '../storeLeases';
import {whileOn} from '../whileOn';
import {openRecorder} from './recorder';
import type {Recorder, RecorderServices} from './recorder';

type Needed = RecorderServices & Pick<Services, 'openSqlFile'>;

const recorders = new WeakMap<Store, Promise<Recorder>>();

const open = async (store: Store, services: Needed): Promise<Recorder> => {
  const keepStore = whileOn(
    () => leaseStore(services.openSqlFile, store.userId).release,
  );
  keepStore(true);
  try {
    const recorder = await openRecorder(store, services);
    const follow = (): void => keepStore(recorder.ride.get() !== null);
    recorder.ride.subscribe(follow);
    follow();
    return recorder;
  } catch (error) {
    recorders.delete(store);
    keepStore(false);
    throw error;
  }
};

/** The one recorder of a leased store, which it keeps open for as long as a ride is. */
export const lastingRecorder = (
  store: Store,
  services: Needed,
): Promise<Recorder> => {
  const opening = recorders.get(store) ?? open(store, services);
  recorders.set(store, opening);
  return opening;
};
