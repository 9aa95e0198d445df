import {z} from 'zod';
import {profileChoicesSchema} from '../records/profile';
import type {ZoneLimits} from '../records/profile';
import {readNumber} from '../typedNumbers';

type ZoneEntry = {zoneLimits: string[]};

export const zoneEntrySchema: z.ZodType<{zoneLimits: ZoneLimits}, ZoneEntry> = z
  .custom<ZoneEntry>()
  .transform((entry): unknown => ({
    zoneLimits: entry.zoneLimits.map(readNumber),
  }))
  .pipe(profileChoicesSchema.pick({zoneLimits: true}));
