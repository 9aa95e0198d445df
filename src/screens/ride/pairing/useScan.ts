import {useEffect, useState} from 'react';
import {useServices} from '../../../contexts/ServicesContext';
import type {FoundStrap} from '../../../device/HeartRateSensor';

type Scan = {found: FoundStrap[]; failed: boolean; retry: () => void};

/** The straps in reach, in the order they were found, so that a row never moves under the thumb. */
export const useScan = (): Scan => {
  const {sensor} = useServices();
  const [found, setFound] = useState(new Map<string, FoundStrap>());
  const [failed, setFailed] = useState(false);

  useEffect(
    () =>
      failed
        ? undefined
        : sensor.scan(
            strap => setFound(known => new Map(known).set(strap.id, strap)),
            () => setFailed(true),
          ),
    [sensor, failed],
  );

  return {found: [...found.values()], failed, retry: () => setFailed(false)};
};
