import {useIsFocused} from '@react-navigation/native';
import {useObserved} from '../../contexts/useObserved';
import type {Observed} from '../../tasks/Observed';

const deaf: Observed<unknown>['subscribe'] = () => () => undefined;

/** Follows what changes each second, but not on a screen that lies under another. */
export const useWhileFocused = <T>({get, subscribe}: Observed<T>): T =>
  useObserved({get, subscribe: useIsFocused() ? subscribe : deaf});
