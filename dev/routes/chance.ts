export type Chance = {
  between(low: number, high: number): number;
  /** Normally distributed around 0, with a standard deviation of 1. */
  normal(): number;
};

const MODULUS = 2_147_483_647;

/** Park and Miller's generator: the same seed gives the same numbers. */
export const seededChance = (seed: number): Chance => {
  let state = 1 + Math.floor(Math.abs(Math.sin(seed + 1)) * (MODULUS - 2));
  const next = (): number => (state = (state * 48_271) % MODULUS) / MODULUS;
  return {
    between: (low, high) => low + next() * (high - low),
    normal: () =>
      Math.sqrt(-2 * Math.log(next())) * Math.cos(2 * Math.PI * next()),
  };
};

/** Noise that wanders, as a receiver's error does: one value a second. */
export const wandering = (
  chance: Chance,
  deviation: number,
  memorySec: number,
): (() => number) => {
  const kept = Math.exp(-1 / memorySec);
  let value = chance.normal() * deviation;
  return () =>
    (value =
      value * kept + chance.normal() * deviation * Math.sqrt(1 - kept ** 2));
};
