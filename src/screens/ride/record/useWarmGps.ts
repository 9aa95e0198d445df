import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../../contexts/ServicesContext';
import {useObserved} from '../../../contexts/useObserved';
import {systemClock} from '../../../device/Clock';
import type {Fix, LocationAccess} from '../../../device/Location';
import type {Observed} from '../../../tasks/Observed';
import {gpsFeed} from '../../../tasks/recorder/gpsFeed';

/** A phone's first fix may be one that it kept from earlier. */
const CACHED_MS = 10_000;
/** Location can be switched on from the status bar, of which the app hears nothing. */
const RECHECK_MS = 2000;

const ON_SCREEN: Observed<boolean> = {
  get: () => AppState.currentState !== 'background',
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

type WarmGps = {
  /** Null until the phone has said. */
  access: LocationAccess | null;
  fix: Fix | null;
  ask: () => Promise<void>;
};

/** Lets the receiver find its satellites before Start. Nothing is recorded, and no question is shown unasked. */
export const useWarmGps = (wanted: boolean): WarmGps => {
  const {location, rideClock} = useServices();
  const [access, setAccess] = useState<LocationAccess | null>(null);
  const [fix, setFix] = useState<Fix | null>(null);
  const focused = useIsFocused();
  const inView = useObserved(ON_SCREEN) && focused;
  const waiting = inView && wanted && access !== 'granted';
  const watching = inView && wanted && access === 'granted';

  useEffect(() => {
    const look = (): void => {
      location.access().then(setAccess, () => setAccess('off'));
    };
    look();
    return waiting ? systemClock.every(RECHECK_MS, look) : undefined;
  }, [location, inView, waiting]);

  useEffect(() => {
    setFix(null);
    return watching
      ? gpsFeed(location, rideClock, {
          onFix: (next, ageMs) => ageMs < CACHED_MS && setFix(next),
          onAccess: setAccess,
        })
      : undefined;
  }, [watching, location, rideClock]);

  return {access, fix, ask: () => location.askAccess().then(setAccess)};
};
