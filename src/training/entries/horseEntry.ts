import {z} from 'zod';
import {horseSchema} from '../records/horse';
import type {Horse, PaceLimits} from '../records/horse';
import type {Units} from '../records/profile';
import {readConverted, readNumber, showNumber} from '../typedNumbers';
import {fromKmh, toKmh} from '../units';

type NumberField =
  'birthYear' | 'restingHr' | 'maxHr' | 'targetHr' | 'ceilingHr';

/** A horse as its form holds it. The pace limits are in the rider's unit. */
export type HorseEntry = Record<NumberField | 'name' | 'breed', string> &
  Pick<Horse, 'mainDiscipline'> & {paceLimits: string[]};

export const showPaceLimits = (limits: PaceLimits, units: Units): string[] =>
  limits.map(kmh => showNumber(fromKmh(kmh, units)));

export const horseEntryOf = (horse: Horse, units: Units): HorseEntry => ({
  name: horse.name,
  breed: horse.breed ?? '',
  mainDiscipline: horse.mainDiscipline,
  birthYear: showNumber(horse.birthYear),
  restingHr: showNumber(horse.restingHr),
  maxHr: showNumber(horse.maxHr),
  targetHr: showNumber(horse.targetHr),
  ceilingHr: showNumber(horse.ceilingHr),
  paceLimits: showPaceLimits(horse.paceLimits, units),
});

/** Checks an entry and applies it to the horse. */
export const horseEntrySchema = (
  stored: Horse,
  units: Units,
  thisYear: number,
): z.ZodType<Horse, HorseEntry> =>
  z
    .custom<HorseEntry>()
    .transform((entry): unknown => ({
      ...stored,
      ...entry,
      breed: entry.breed.trim() || null,
      birthYear: readNumber(entry.birthYear),
      restingHr: readNumber(entry.restingHr),
      maxHr: readNumber(entry.maxHr),
      targetHr: readNumber(entry.targetHr),
      ceilingHr: readNumber(entry.ceilingHr),
      paceLimits: entry.paceLimits.map((typed, pace) =>
        readConverted(typed, stored.paceLimits[pace], toKmh(1, units)),
      ),
    }))
    .pipe(
      horseSchema.refine(horse => (horse.birthYear ?? 0) <= thisYear, {
        path: ['birthYear'],
        error: 'The year cannot be in the future.',
      }),
    );
