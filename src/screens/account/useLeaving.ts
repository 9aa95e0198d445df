import {useAccount} from '../../contexts/AccountContext';
import {useConfirm} from '../../contexts/DialogContext';
import {useRide} from '../../contexts/RideContext';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../contexts/StoreContext';
import {useSync} from '../../contexts/SyncContext';
import {countUnsynced} from '../../store/sync/unsynced';
import {wipePhone} from '../../tasks/sync/wipePhone';
import {PlainError} from '../../training/PlainError';
import {showUnsynced} from './syncWords';

/** Removing a long log takes the server a while. */
const DELETING_PATIENCE_MS = 5 * 60_000;

export const RIDE_FIRST = 'Save or discard your ride first.';

type Leaving = {
  /** While a ride is unsaved, each of the others refuses. */
  riding: boolean;
  /** Asks first. The account's data stays on the phone. */
  signOut: () => Promise<void>;
  /** Asks first. The server is left as it is. */
  removeFromPhone: () => Promise<void>;
  deleteAccount: () => Promise<void>;
};

/** The ways out of an account. */
export const useLeaving = (): Leaving => {
  const {cloud, preferences} = useServices();
  const {signOut} = useAccount();
  const store = useStore();
  const sync = useSync();
  const confirm = useConfirm();
  const riding = useRide() !== null;

  const unlessRiding =
    (leave: (unsynced: number) => Promise<void>) => async (): Promise<void> => {
      if (riding) {
        throw new PlainError(RIDE_FIRST);
      }
      await leave((await store.read(countUnsynced)).total);
    };
  const wipe = (): Promise<void> =>
    wipePhone(sync, store, preferences).then(signOut);

  return {
    riding,
    signOut: unlessRiding(async unsynced => {
      const message =
        unsynced > 0
          ? `${showUnsynced(unsynced)} Nothing is lost: syncing goes on when you sign in on this phone again.`
          : 'Everything is synced.';
      if (await confirm({title: 'Sign out?', message, yes: 'Sign out'})) {
        await signOut();
      }
    }),
    removeFromPhone: unlessRiding(async unsynced => {
      const loss =
        unsynced > 0
          ? ` ${showUnsynced(unsynced)} That work is lost for good.`
          : '';
      const agreed = await confirm({
        title: 'Remove from this phone?',
        message: `This erases the account's log on this phone and signs you out.${loss}`,
        yes: 'Remove',
        destructive: true,
      });
      if (agreed) {
        await wipe();
      }
    }),
    deleteAccount: unlessRiding(async () => {
      await cloud.call('deleteAccount', {}, DELETING_PATIENCE_MS);
      await wipe();
    }),
  };
};
