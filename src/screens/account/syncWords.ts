import type {IconName} from '../../components/Icon';
import type {UnsyncedCounts} from '../../store/sync/unsynced';
import type {SyncStatus} from '../../tasks/sync/status';
import type {Tone} from '../../theme';
import {showCount} from '../../training/readouts';

type Headline = {title: string; icon: IconName; tone: Tone};

/** The one thing that a rider most needs to know about syncing. */
export const headlineOf = (
  {state, download}: SyncStatus,
  {total, refused}: UnsyncedCounts,
): Headline => {
  if (state === 'deleted') {
    return {title: 'Account deleted', icon: 'account-off-outline', tone: 'red'};
  }
  if (state === 'signedOut') {
    return {title: 'Sign in again', icon: 'account-key-outline', tone: 'amber'};
  }
  if (refused > 0) {
    const title = `${showCount(refused, 'change')} refused`;
    return {title, icon: 'cloud-alert-outline', tone: 'red'};
  }
  if (state === 'offline') {
    const title =
      total > 0
        ? `${showCount(total, 'change')} not synced`
        : 'Cannot sync now';
    return {title, icon: 'cloud-off-outline', tone: 'amber'};
  }
  if (total > 0) {
    const title = `Uploading ${showCount(total, 'change')}`;
    return {title, icon: 'cloud-upload-outline', tone: 'navy'};
  }
  return download || state === 'syncing'
    ? {title: 'Syncing', icon: 'cloud-sync-outline', tone: 'navy'}
    : {title: 'All synced', icon: 'cloud-check-outline', tone: 'green'};
};

/** "3 changes have not reached the server." */
export const showUnsynced = (count: number): string =>
  `${showCount(count, 'change')} ${count === 1 ? 'has' : 'have'} not reached the server.`;
