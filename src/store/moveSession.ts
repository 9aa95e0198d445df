import {PlainError} from '../training/PlainError';
import {getPackedSamples} from './samples';
import {deleteSessions, getSession, saveSession} from './sessions';
import type {Db} from './Store';

/**
 * The server never lets a record change horse, so the other horse gets a copy
 * under a new id, and the session is deleted with its comments.
 */
export const moveSession = async (
  db: Db,
  sessionId: string,
  copy: {id: string; horseId: string},
): Promise<void> => {
  const session = await getSession(db, sessionId);
  if (!session) {
    throw new PlainError('This session has been deleted.');
  }
  const samples = await getPackedSamples(db, session);
  if (session.samplesRevision !== null && !samples) {
    throw new PlainError('The recording is not on this phone yet.');
  }
  await saveSession(db, {...session, ...copy}, samples ?? undefined);
  await deleteSessions(db, [session]);
};
