import type {Clock, Stop} from '../../device/Clock';
import type {Fix, Location, LocationAccess} from '../../device/Location';
import {isUsable} from '../../training/ride/fixGate';
import {fixAges} from './fixAges';

const RECHECK_MS = 5000;

export type GpsListener = {
  /** Only fixes that are accurate enough to use. */
  onFix(fix: Fix, ageMs: number): void;
  /** Access was lost, or is back. */
  onAccess(access: LocationAccess): void;
};

/** Watches the position, and takes it up again by itself when lost access comes back. */
export const gpsFeed = (
  location: Location,
  clock: Clock,
  {onFix, onAccess}: GpsListener,
): Stop => {
  const ageOf = fixAges(clock);
  let lost = false;

  const watch = (): Stop =>
    location.watch(
      fix => {
        const age = ageOf(fix.at);
        if (age !== null && isUsable(fix)) {
          onFix(fix, age);
        }
      },
      access => {
        lost = true;
        onAccess(access);
      },
    );
  let stopWatch = watch();

  const recheck = async (): Promise<void> => {
    const access = await location.access().catch(() => null);
    if (lost && access === 'granted') {
      lost = false;
      onAccess(access);
      stopWatch();
      stopWatch = watch();
    }
  };
  const stopRechecks = clock.every(RECHECK_MS, () => lost && recheck());

  return () => {
    lost = false;
    stopRechecks();
    stopWatch();
  };
};
