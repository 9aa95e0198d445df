import {useEffect, useState} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import Loading from '../components/feedback/Loading';
import {showProblem} from '../components/feedback/notices';
import {requiredContext} from '../components/requiredContext';
import {createSync} from '../tasks/sync/createSync';
import type {Sync} from '../tasks/sync/createSync';
import type {SyncStatus} from '../tasks/sync/status';
import {useServices} from './ServicesContext';
import {useStore} from './StoreContext';
import {useObserved} from './useObserved';

const [SyncContext, useSync] = requiredContext<Sync>('SyncProvider');

const SyncProvider = ({children}: PropsWithChildren): ReactElement => {
  const {cloud, phone} = useServices();
  const store = useStore();
  const [sync, setSync] = useState<Sync>();

  useEffect(() => {
    const started = createSync(store, cloud, showProblem);
    started.start(phone);
    setSync(started);
    return () => {
      started.stop();
    };
  }, [store, cloud, phone]);

  return sync ? (
    <SyncContext value={sync}>{children}</SyncContext>
  ) : (
    <Loading />
  );
};

const useSyncStatus = (): SyncStatus => useObserved(useSync().status);

export {SyncProvider, useSync, useSyncStatus};
