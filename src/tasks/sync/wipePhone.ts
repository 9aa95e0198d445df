import {preferencesOf} from '../../device/Preferences';
import type {Preferences} from '../../device/Preferences';
import type {Store} from '../../store/Store';
import type {Sync} from './createSync';

/** Removes all that the phone holds of one account. Sync stops first, or it would bring some back. */
export const wipePhone = async (
  sync: Sync,
  store: Store,
  preferences: Preferences,
): Promise<void> => {
  await sync.stop();
  await store.erase();
  const own = preferencesOf(preferences, store.userId);
  await Promise.all((await own.getAllKeys()).map(key => own.removeItem(key)));
};
