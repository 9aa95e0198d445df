import {z} from 'zod';

export const MIN_BPM = 20;
export const MAX_BPM = 260;

export const id = z.string().min(1).max(128);

/** Milliseconds since 1970, UTC. */
export const instant = z.int().nonnegative();

/** A calendar date with no time zone, as YYYY-MM-DD. */
export const day = z.iso.date('Choose a date.');

export const faultOfDay = (typed: string): string | undefined =>
  day.safeParse(typed).error?.issues[0].message;

const BPM_RANGE = `Enter a whole number from ${MIN_BPM} to ${MAX_BPM}.`;
export const bpm = z
  .int(BPM_RANGE)
  .min(MIN_BPM, BPM_RANGE)
  .max(MAX_BPM, BPM_RANGE);

const MAX_NAME_LENGTH = 40;
export const name = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const textUpTo = (length: number): z.ZodString =>
  z.string().max(length, `Use at most ${length} characters.`);

export const ascends = (values: readonly number[]): boolean =>
  values.every((value, index) => index === 0 || value > values[index - 1]);

/** The fields of every record that belongs to a horse. */
export const underHorse = {id, horseId: id, ownerId: id, updatedAt: instant};

/** A record as a form makes it: the store adds the owner and the time. */
export type Draft<T> = Omit<T, 'ownerId' | 'updatedAt'>;
