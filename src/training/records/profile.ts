import {z} from 'zod';
import {ascends, id, instant, name} from './fields';

const PERCENT_RANGE = 'Enter a whole percentage from 20 to 99.';
const percent = z
  .int(PERCENT_RANGE)
  .min(20, PERCENT_RANGE)
  .max(99, PERCENT_RANGE);

/** Where zones 2 to 5 begin, in percent of the horse's maximum heart rate. */
export const zoneLimitsSchema = z
  .tuple([percent, percent, percent, percent])
  .refine(ascends, 'Each zone must begin above the one before it.');
export type ZoneLimits = z.infer<typeof zoneLimitsSchema>;
export const DEFAULT_ZONE_LIMITS: ZoneLimits = [60, 70, 80, 90];

/** The part of an account that its rider may change. */
export const profileChoicesSchema = z.object({
  units: z.enum(['km', 'mi']),
  zoneLimits: zoneLimitsSchema,
  displayName: name.nullable(),
});
export type ProfileChoices = z.infer<typeof profileChoicesSchema>;
export type Units = ProfileChoices['units'];

export const profileSchema = profileChoicesSchema.extend({
  id,
  updatedAt: instant,
  premiumUntil: instant.nullable(),
  premiumSource: z.string().nullable(),
  /** The horses that the server has accepted, oldest first. */
  horseIds: z.array(id),
});
export type Profile = z.infer<typeof profileSchema>;

/** Stamped 0, so that any profile from the server wins over it. */
export const blankProfile = (userId: string): Profile => ({
  id: userId,
  units: 'km',
  zoneLimits: DEFAULT_ZONE_LIMITS,
  displayName: null,
  updatedAt: 0,
  premiumUntil: null,
  premiumSource: null,
  horseIds: [],
});
