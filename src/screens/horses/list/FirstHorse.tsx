import type {ReactElement} from 'react';
import Banner from '../../../components/feedback/Banner';
import EmptyState from '../../../components/feedback/EmptyState';
import Loading from '../../../components/feedback/Loading';
import {useSync, useSyncStatus} from '../../../contexts/SyncContext';
import AddButtons from './AddButtons';

/** The Add Horse prompt. It waits to learn whether the account has horses, unless it cannot. */
const FirstHorse = (): ReactElement => {
  const {syncNow} = useSync();
  const {horsesKnown, state} = useSyncStatus();
  if (!horsesKnown && state === 'syncing') {
    return <Loading message="Looking for your horses…" />;
  }
  return (
    <>
      {!horsesKnown && state === 'offline' && (
        <Banner
          icon="cloud-off-outline"
          message="No connection. If this account already has horses, they appear once you are online."
          action={{label: 'Try again', onPress: syncNow}}
        />
      )}
      <EmptyState
        icon="horse-variant"
        title="Add your first horse"
        hint="Start a training log for your own horse, or join one with a rider's invite code.">
        <AddButtons />
      </EmptyState>
    </>
  );
};

export default FirstHorse;
