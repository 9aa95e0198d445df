import {useSyncExternalStore} from 'react';
import type {Observed} from '../tasks/Observed';

export const useObserved = <T>({subscribe, get}: Observed<T>): T =>
  useSyncExternalStore(subscribe, get);
