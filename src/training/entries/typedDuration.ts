import {readNumber} from '../typedNumbers';

export type TypedDuration = {hours: string; minutes: string};

export const typedDurationOf = (minutes: number): TypedDuration => ({
  hours: String(Math.floor(minutes / 60)),
  minutes: String(minutes % 60),
});

/** In minutes. An empty part is 0, and anything but an amount gives NaN. */
export const readMinutes = (typed: TypedDuration): number => {
  const hours = readNumber(typed.hours) ?? 0;
  const minutes = readNumber(typed.minutes) ?? 0;
  return hours < 0 || minutes < 0 ? NaN : hours * 60 + minutes;
};
