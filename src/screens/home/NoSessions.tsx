import type {ReactElement} from 'react';
import EmptyState from '../../components/feedback/EmptyState';
import Loading from '../../components/feedback/Loading';
import {useSyncStatus} from '../../contexts/SyncContext';

/** A log that is still being downloaded is not called empty. */
const NoSessions = ({writable}: {writable: boolean}): ReactElement =>
  useSyncStatus().download ? (
    <Loading />
  ) : (
    <EmptyState
      icon="horseshoe"
      title="No sessions yet"
      hint={
        writable
          ? 'Start a ride, or log one that you have done.'
          : 'Sessions show here as they are logged.'
      }
    />
  );

export default NoSessions;
