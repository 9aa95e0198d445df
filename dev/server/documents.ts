import {FieldValue} from 'firebase-admin/firestore';
import {
  pathOf,
  ratingsPart,
  sampleParts,
  toDocument,
} from '../../src/cloud/documents';
import type {DocumentType, Part} from '../../src/cloud/documents';
import {packSamples} from '../../src/formats/packedSamples';
import type {Goal} from '../../src/training/records/goal';
import type {Horse} from '../../src/training/records/horse';
import type {Plan} from '../../src/training/records/plan';
import type {Session} from '../../src/training/records/session';
import type {Samples} from '../../src/training/samples';
import type {Admin} from './admin';

export type SeededSession = Session & {samples?: Samples};

/** A horse with all that belongs to it. */
export type HorseLog = {
  horse: Horse;
  sessions: SeededSession[];
  goals: Goal[];
  plans: Plan[];
};

const BATCH_SIZE = 400;

export const documentOf = <T extends {id: string}>(
  type: DocumentType,
  record: T,
): Part => ({
  path: pathOf(type, record),
  fields: {...toDocument(record), syncedAt: FieldValue.serverTimestamp()},
});

const sessionDocuments = ({samples, ...session}: SeededSession): Part[] => [
  documentOf('session', session),
  ratingsPart(session),
  ...(samples ? sampleParts(session, packSamples(samples)) : []),
];

export const logDocuments = (log: HorseLog): Part[] => [
  documentOf('horse', log.horse),
  ...log.sessions.flatMap(sessionDocuments),
  ...log.goals.map(goal => documentOf('goal', goal)),
  ...log.plans.map(plan => documentOf('plan', plan)),
];

export const putDocuments = async (
  {firestore}: Admin,
  documents: Part[],
): Promise<void> => {
  for (let from = 0; from < documents.length; from += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const {path, fields} of documents.slice(from, from + BATCH_SIZE)) {
      batch.set(firestore.doc(path), fields);
    }
    await batch.commit();
  }
};
