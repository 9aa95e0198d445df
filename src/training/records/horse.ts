import {z} from 'zod';
import {DISCIPLINES} from '../disciplines';
import {ascends, bpm, id, instant, name, textUpTo} from './fields';
import type {Draft} from './fields';
import {DEFAULT_ZONE_LIMITS, zoneLimitsSchema} from './profile';

export const HALT_BELOW_KMH = 1.5;
export const MAX_PHOTO_BYTES = 300_000;

const PACE_RANGE = 'Enter a speed that a horse can go.';
const paceLimit = z
  .number(PACE_RANGE)
  .gt(HALT_BELOW_KMH, PACE_RANGE)
  .lt(70, PACE_RANGE);

/** The upper limits of walk, trot and canter, in km/h. */
const paceLimitsSchema = z
  .tuple([paceLimit, paceLimit, paceLimit])
  .refine(ascends, 'Each pace must end above the one before it.');
export type PaceLimits = z.infer<typeof paceLimitsSchema>;

export const PACE_PRESETS: Record<'horse' | 'pony', PaceLimits> = {
  horse: [8, 17, 28],
  pony: [7, 15, 24],
};

const YEAR_RANGE = 'Enter a year such as 2015.';

export const horseSchema = z
  .object({
    id,
    ownerId: id,
    name,
    birthYear: z
      .int(YEAR_RANGE)
      .min(1950, YEAR_RANGE)
      .max(2100, YEAR_RANGE)
      .nullable(),
    breed: textUpTo(60).nullable(),
    mainDiscipline: z.enum(DISCIPLINES),
    restingHr: bpm,
    maxHr: bpm,
    /** The pulse to come down to in a pause or in recovery. */
    targetHr: bpm,
    /** Passing this pulse vibrates the phone. */
    ceilingHr: bpm.nullable(),
    paceLimits: paceLimitsSchema,
    /** A copy of the owner's limits, since viewers cannot read the owner's profile. */
    zoneLimits: zoneLimitsSchema,
    /** Changes with the photo. Null without one. */
    photoRevision: id.nullable(),
    createdAt: instant,
    updatedAt: instant,
  })
  .refine(horse => horse.maxHr > horse.restingHr, {
    path: ['maxHr'],
    error: 'The maximum must be above the resting heart rate.',
  });
export type Horse = z.infer<typeof horseSchema>;

export const blankHorse = (horseId: string, now: number): Draft<Horse> => ({
  id: horseId,
  name: '',
  birthYear: null,
  breed: null,
  mainDiscipline: 'hacking',
  restingHr: 36,
  maxHr: 220,
  targetHr: 64,
  ceilingHr: null,
  paceLimits: PACE_PRESETS.horse,
  zoneLimits: DEFAULT_ZONE_LIMITS,
  photoRevision: null,
  createdAt: now,
});
