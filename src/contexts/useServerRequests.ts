import {useMemo} from 'react';
import {serverRequests} from '../tasks/serverRequests';
import type {ServerRequests} from '../tasks/serverRequests';
import {useServices} from './ServicesContext';
import {useStore} from './StoreContext';
import {useSync} from './SyncContext';

export const useServerRequests = (): ServerRequests => {
  const {call} = useServices().cloud;
  const store = useStore();
  const {syncNow} = useSync();
  return useMemo(
    () => serverRequests(call, store, syncNow),
    [call, store, syncNow],
  );
};
