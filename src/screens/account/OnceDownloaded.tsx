import type {PropsWithChildren, ReactNode} from 'react';
import EmptyState from '../../components/feedback/EmptyState';
import Loading from '../../components/feedback/Loading';
import {useStable} from '../../contexts/StableContext';
import {useSyncStatus} from '../../contexts/SyncContext';
import {isArriving} from '../../tasks/sync/status';

/** Without `horseIds`, it waits for the chosen horse. */
type Props = PropsWithChildren<{horseIds?: string[]}>;

/** Holds an empty state back, so that a log which is still arriving is not called empty. */
const OnceDownloaded = ({horseIds, children}: Props): ReactNode => {
  const status = useSyncStatus();
  const {chosen} = useStable();
  const awaited = horseIds ?? (chosen ? [chosen.id] : []);
  if (!awaited.some(id => isArriving(status, id))) {
    return children;
  }
  return status.failure === null ? (
    <Loading />
  ) : (
    <EmptyState
      icon="cloud-download-outline"
      title="Not downloaded yet"
      hint="The log arrives once this phone can sync."
    />
  );
};

export default OnceDownloaded;
