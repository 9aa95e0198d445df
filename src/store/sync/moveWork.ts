import {and, eq} from 'drizzle-orm';
import {v4 as uuid} from 'uuid';
import type {Plan} from '../../training/records/plan';
import {saveRecords} from '../records';
import {getPackedSamples} from '../samples';
import {RECORD_TABLES} from '../schema/records';
import type {RecordOf} from '../schema/records';
import {saveSession} from '../sessions';
import {inSlices} from '../sqlite/slices';
import type {Db} from '../Store';
import {dropChanges, idsOf} from './outbox';
import {removeRecords} from './removals';
import {isUnsynced} from './unsynced';

const MOVED = ['comment', 'plan', 'goal', 'session'] as const;

/**
 * Gives another horse the unsynced work of one that the server lacks. The records get new ids,
 * since the server never lets a record change horse, and may yet remove the old ones.
 */
export const moveWork = async (
  db: Db,
  fromHorseId: string,
  horseId: string,
): Promise<void> => {
  const unsynced = async <T extends (typeof MOVED)[number]>(
    type: T,
  ): Promise<RecordOf<T>[]> => {
    const table = RECORD_TABLES[type as (typeof MOVED)[number]];
    const where = and(eq(table.horseId, fromHorseId), isUnsynced(db, type));
    return (await db.select().from(table).where(where)) as RecordOf<T>[];
  };
  const moved = <T>(record: T): T => ({...record, id: uuid(), horseId});

  const sessionIds = new Map<string | null, string>();
  const withoutSamples = [];
  for (const session of await unsynced('session')) {
    const copy = {...moved(session), samplesRevision: null};
    sessionIds.set(session.id, copy.id);
    const packed =
      session.samplesRevision && (await getPackedSamples(db, session));
    if (packed) {
      await saveSession(db, copy, packed);
    } else {
      withoutSamples.push(copy);
    }
  }
  await saveRecords(db, 'session', withoutSamples);
  await saveRecords(db, 'goal', (await unsynced('goal')).map(moved));

  const relinked = (plan: Plan): Plan => {
    const sessionId = sessionIds.get(plan.sessionId) ?? null;
    const reopens = plan.status === 'done' && sessionId === null;
    return {
      ...moved(plan),
      sessionId,
      status: reopens ? 'planned' : plan.status,
    };
  };
  await saveRecords(db, 'plan', (await unsynced('plan')).map(relinked));
  await saveRecords(
    db,
    'comment',
    (await unsynced('comment')).map(comment => ({
      ...moved(comment),
      sessionId: sessionIds.get(comment.sessionId) ?? comment.sessionId,
    })),
  );

  for (const type of MOVED) {
    await inSlices(idsOf(await unsynced(type)), async ids => {
      await dropChanges(db, type, ids);
      await removeRecords(db, type, ids);
    });
  }
};
