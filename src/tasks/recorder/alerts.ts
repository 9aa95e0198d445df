import type {Phone} from '../../device/Phone';

/** Patterns that can be told apart through a jacket: three short, and one long. */
export const OVER_CEILING = [0, 300, 150, 300, 150, 300];
export const TROUBLE = [0, 1200];

/** A pulse that stays over the ceiling, or hovers around it, is told again this often. */
const REMINDER_SEC = 60;

/** `troubles` lists the same things in the same order each time. */
type Alert = (t: number, overCeiling: boolean, troubles: boolean[]) => void;

/** Vibrates for what a rider with the phone in a pocket must know. A trouble is told once, as it begins. */
export const alertsOn = (phone: Pick<Phone, 'vibrate'>): Alert => {
  let before: boolean[] = [];
  let toldT = -Infinity;
  return (t, overCeiling, troubles) => {
    if (overCeiling && t - toldT >= REMINDER_SEC) {
      toldT = t;
      phone.vibrate(OVER_CEILING);
    }
    if (troubles.some((present, index) => present && !before[index])) {
      phone.vibrate(TROUBLE);
    }
    before = troubles;
  };
};
