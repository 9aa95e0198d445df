import {eq, sql} from 'drizzle-orm';
import type {PulseLimits} from '../training/ride/livePulse';
import type {Ride} from '../training/ride/ride';
import type {TimedFix} from '../training/ride/steps';
import type {HrSample} from '../training/samples';
import {horses} from './schema/records';
import {unsavedFixes, unsavedPulses, unsavedRide} from './schema/ride';
import {inSlices} from './sqlite/slices';
import type {Db} from './Store';

/** A ride as of the second `aliveT`, with some or all of its readings. */
export type RideNotes = {
  ride: Ride;
  aliveT: number;
  fixes: TimedFix[];
  heart: HrSample[];
};

export const getUnsavedRide = async (db: Db): Promise<RideNotes | null> => {
  const row = await db.select().from(unsavedRide).get();
  if (!row) {
    return null;
  }
  const {aliveT, ...ride} = row;
  return {
    ride,
    aliveT,
    fixes: await db
      .select()
      .from(unsavedFixes)
      .orderBy(sql`rowid`),
    heart: await db.select().from(unsavedPulses).orderBy(unsavedPulses.t),
  };
};

/** Appends the readings. The ride's row is written whole only when it has `changed`. */
export const addToUnsavedRide = async (
  db: Db,
  {ride, aliveT, fixes, heart}: RideNotes,
  changed: boolean,
): Promise<void> => {
  if (changed) {
    await db.delete(unsavedRide);
    await db.insert(unsavedRide).values({...ride, aliveT});
  } else {
    await db.update(unsavedRide).set({aliveT});
  }
  await inSlices(fixes, slice => db.insert(unsavedFixes).values(slice));
  await inSlices(heart, slice =>
    db.insert(unsavedPulses).values(slice).onConflictDoNothing(),
  );
};

export const clearUnsavedRide = async (db: Db): Promise<void> => {
  for (const table of [unsavedRide, unsavedFixes, unsavedPulses]) {
    await db.delete(table);
  }
};

export const getPulseLimits = (
  db: Db,
  horseId: string,
): Promise<PulseLimits | undefined> =>
  db
    .select({targetHr: horses.targetHr, ceilingHr: horses.ceilingHr})
    .from(horses)
    .where(eq(horses.id, horseId))
    .get();
