import type {Phone} from '../../device/Phone';

/** Patterns that can be told apart through a jacket: three short, and one long. */
export const OVER_CEILING = [0, 300, 150, 300, 150, 300];
export const TROUBLE = [0, 1200];

/** A pulse that stays over the ceiling, or hovers around it, is told again this often. */
const REMINDER_SEC = 60;

export type Vitals = {
  t: number;
  overCeiling: boolean;
  sensorLost: boolean;
  locationLost: boolean;
  storageFull: boolean;
};

/** Vibrates for what a rider with the phone in a pocket must know. */
export const alertsOn = (
  phone: Pick<Phone, 'vibrate'>,
): ((vitals: Vitals) => void) => {
  let before: Vitals | null = null;
  let toldT = -Infinity;
  return vitals => {
    if (vitals.overCeiling && vitals.t - toldT >= REMINDER_SEC) {
      toldT = vitals.t;
      phone.vibrate(OVER_CEILING);
    }
    if (
      (vitals.sensorLost && !before?.sensorLost) ||
      (vitals.locationLost && !before?.locationLost) ||
      (vitals.storageFull && !before?.storageFull)
    ) {
      phone.vibrate(TROUBLE);
    }
    before = vitals;
  };
};
