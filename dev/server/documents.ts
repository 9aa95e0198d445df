import {FieldValue} from 'firebase-admin/firestore';
import {packSamples} from '../../src/formats/packedSamples';
import type {Comment} from '../../src/training/records/comment';
import type {Goal} from '../../src/training/records/goal';
import type {Horse} from '../../src/training/records/horse';
import type {Plan} from '../../src/training/records/plan';
import type {Session} from '../../src/training/records/session';
import type {Samples} from '../../src/training/samples';
import type {Admin} from './admin';

export type ServerDocument = {path: string; fields: object};

export type SeededSession = Session & {samples?: Samples};

/** A horse with all that belongs to it. */
export type HorseLog = {
  horse: Horse;
  sessions: SeededSession[];
  goals: Goal[];
  plans: Plan[];
};

const BATCH_SIZE = 400;

export const documentIn = (
  collection: string,
  {id, ...fields}: {id: string},
): ServerDocument => ({
  path: `${collection}/${id}`,
  fields: {...fields, deleted: false, syncedAt: FieldValue.serverTimestamp()},
});

export const commentDocument = (comment: Comment): ServerDocument =>
  documentIn(`sessions/${comment.sessionId}/comments`, comment);

const sessionDocuments = ({
  samples,
  ...session
}: SeededSession): ServerDocument[] => {
  const packed = samples && packSamples(samples);
  const chunk = (name: string, bytes: Uint8Array): ServerDocument => ({
    path: `sessions/${session.id}/${name}/packed`,
    fields: {revision: session.samplesRevision, bytes},
  });
  return [
    documentIn('sessions', session),
    ...(packed
      ? [chunk('trackPoints', packed.track), chunk('hrSamples', packed.heart)]
      : []),
  ];
};

export const logDocuments = (log: HorseLog): ServerDocument[] => [
  documentIn('horses', log.horse),
  ...log.sessions.flatMap(sessionDocuments),
  ...log.goals.map(goal => documentIn('goals', goal)),
  ...log.plans.map(plan => documentIn('planned', plan)),
];

export const putDocuments = async (
  {firestore}: Admin,
  documents: ServerDocument[],
): Promise<void> => {
  for (let from = 0; from < documents.length; from += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const {path, fields} of documents.slice(from, from + BATCH_SIZE)) {
      batch.set(firestore.doc(path), fields);
    }
    await batch.commit();
  }
};
