import type {PropsWithChildren, ReactNode} from 'react';
import Loading from '../../components/feedback/Loading';
import {useSyncStatus} from '../../contexts/SyncContext';

/** Holds an empty state back, so that a log which is still arriving is not called empty. */
const OnceDownloaded = ({children}: PropsWithChildren): ReactNode =>
  useSyncStatus().download ? <Loading /> : children;

export default OnceDownloaded;
