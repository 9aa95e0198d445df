import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {showProblem} from '../../../components/notices';
import {useServices} from '../../../contexts/ServicesContext';
import type {Fix, LocationAccess} from '../../../device/Location';
import {gpsFeed} from '../../../tasks/recorder/gpsFeed';

/** A phone's first fix may be one that it kept from earlier. */
const CACHED_MS = 10_000;

export type WarmGps = {
  /** Null until the phone has said. */
  access: LocationAccess | null;
  fix: Fix | null;
  ask: () => Promise<void>;
};

/** Lets the receiver find its satellites before Start. Nothing is recorded, and no question is shown unasked. */
export const useWarmGps = (wanted: boolean): WarmGps => {
  const {location, phone, rideClock} = useServices();
  const [access, setAccess] = useState<LocationAccess | null>(null);
  const [fix, setFix] = useState<Fix | null>(null);
  const watching = useIsFocused() && wanted && access === 'granted';

  useEffect(() => {
    const look = (): void => {
      location.access().then(setAccess, showProblem);
    };
    look();
    return phone.onForeground(look);
  }, [location, phone]);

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
