import type {Stop} from '../device/Clock';
import {openStore} from '../store/sqlite/openStore';
import type {OpenSqlFile} from '../store/sqlite/SqlFile';
import type {Store} from '../store/Store';

type Shared = {opening: Promise<Store>; leases: number};

const openStores = new WeakMap<OpenSqlFile, Map<string, Shared>>();

/**
 * An account's store, open until its last lease is released. The screens hold
 * one and an unsaved ride another, so the ride goes on when the screens fail
 * or Android destroys them.
 */
export const leaseStore = (
  openFile: OpenSqlFile,
  userId: string,
): {opening: Promise<Store>; release: Stop} => {
  const byUser = openStores.get(openFile) ?? new Map<string, Shared>();
  const shared = byUser.get(userId) ?? {
    opening: openStore(openFile, userId),
    leases: 0,
  };
  openStores.set(openFile, byUser.set(userId, shared));
  shared.leases += 1;
  return {
    opening: shared.opening,
    release: () => {
      shared.leases -= 1;
      if (shared.leases === 0) {
        byUser.delete(userId);
        shared.opening.then(
          store => store.close(),
          () => undefined,
        );
      }
    },
  };
};
