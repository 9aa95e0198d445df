import type {ReactElement} from 'react';
import EmptyState from '../../components/feedback/EmptyState';

const NoSessions = ({writable}: {writable: boolean}): ReactElement => (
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
