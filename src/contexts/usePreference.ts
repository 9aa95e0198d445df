import {useCallback, useEffect, useMemo, useState} from 'react';
import {showProblem} from '../components/feedback/notices';
import {preferencesOf} from '../device/Preferences';
import type {Preferences} from '../device/Preferences';
import {useServices} from './ServicesContext';
import {useStore} from './StoreContext';

export const useOwnPreferences = (): Preferences => {
  const {preferences} = useServices();
  const {userId} = useStore();
  return useMemo(
    () => preferencesOf(preferences, userId),
    [preferences, userId],
  );
};

/** A setting of this account on this phone: undefined while it loads, null when unset. */
export const usePreference = (
  key: string,
): [string | null | undefined, (value: string) => void] => {
  const own = useOwnPreferences();
  const [value, setValue] = useState<string | null>();

  useEffect(() => {
    own.getItem(key).then(setValue, () => setValue(null));
  }, [own, key]);

  const change = useCallback(
    (next: string): void => {
      setValue(next);
      own.setItem(key, next).catch(showProblem);
    },
    [own, key],
  );
  return [value, change];
};
