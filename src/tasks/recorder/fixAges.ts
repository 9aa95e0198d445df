import type {Clock} from '../../device/Clock';

/** A fix is rarely handed over later than this after it was taken. */
const USUAL_DELAY_MS = 3000;

/**
 * Gives each fix's age in milliseconds, or null for one from the future. A
 * receiver may stamp fixes by satellite time while the phone's clock is wrong.
 * That shows as fixes which arrive at the pace they were taken yet all seem
 * equally old, unlike a cached fix or a late batch.
 */
export const fixAges = (clock: Clock): ((at: number) => number | null) => {
  let offset = 0;
  let lastAt = Infinity;
  let lastLag = 0;
  return at => {
    const lag = clock.now() - at;
    const inPace =
      Math.abs(lag - lastLag) < Math.min(USUAL_DELAY_MS, (at - lastAt) / 2);
    if (inPace && Math.abs(lag - offset) > USUAL_DELAY_MS) {
      offset = lag;
    }
    lastAt = at;
    lastLag = lag;
    const age = lag - offset;
    return age < -USUAL_DELAY_MS ? null : Math.max(0, age);
  };
};
