import type {Clock, Stop} from '../../device/Clock';
import type {Query, Store} from '../../store/Store';
import {addToUnsavedRide, clearUnsavedRide} from '../../store/unsavedRide';
import type {RideNotes} from '../../store/unsavedRide';
import type {Ride} from '../../training/ride/ride';
import {observed} from '../Observed';
import type {Observed} from '../Observed';

const RETRY_MS = 3000;
/** A backlog is written in parts, so that a retry costs the same however long the disk has been full. */
const BATCH = 400;

type Journal = {
  /** True from a failed write until all that waited is stored. */
  failing: Observed<boolean>;
  /** Stores them at once, or with the next write if one is under way. */
  note(notes: RideNotes): void;
  /** Removes the ride from the store in one transaction with what takes its place. */
  close(replacement?: Query<void>): Promise<void>;
};

/** Keeps the unsaved ride on disk. What cannot be written waits in memory and is tried again. */
export const journalIn = (store: Store, clock: Clock): Journal => {
  const failing = observed(false);
  let waiting: RideNotes[] = [];
  let stored: Ride | null = null;
  let writing = false;
  let closed = false;
  let stopRetries: Stop | null = null;

  const markFailing = (fails: boolean): void => {
    if (fails !== failing.get()) {
      stopRetries?.();
      stopRetries = fails ? clock.every(RETRY_MS, flush) : null;
      failing.set(fails);
    }
  };

  const writeOldest = async (): Promise<void> => {
    const batch = waiting.slice(0, BATCH);
    const {ride, aliveT} = batch[batch.length - 1];
    const fixes = batch.flatMap(notes => notes.fixes);
    const heart = batch.flatMap(notes => notes.heart);
    await store.write(db =>
      addToUnsavedRide(db, {ride, aliveT, fixes, heart}, ride !== stored),
    );
    stored = ride;
    waiting = waiting.slice(batch.length);
  };

  const flush = async (): Promise<void> => {
    if (writing) {
      return;
    }
    writing = true;
    try {
      while (waiting.length > 0 && !closed) {
        await writeOldest();
      }
      markFailing(false);
    } catch {
      markFailing(true);
    } finally {
      writing = false;
    }
  };

  return {
    failing,
    note: notes => {
      waiting.push(notes);
      if (!failing.get()) {
        flush();
      }
    },
    close: async replacement => {
      closed = true;
      try {
        await store.write(async db => {
          await clearUnsavedRide(db);
          await replacement?.(db);
        });
      } catch (error) {
        closed = false;
        throw error;
      } finally {
        flush();
      }
    },
  };
};
