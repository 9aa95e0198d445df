import type {Session} from '../training/records/session';
import type {PackedSamples} from '../training/samples';

export const COLLECTIONS = {
  profile: 'users',
  horse: 'horses',
  session: 'sessions',
  goal: 'goals',
  plan: 'planned',
  share: 'shares',
  comment: 'comments',
};
export type DocumentType = keyof typeof COLLECTIONS;

/** A document's content. Its `bytes` are a `Uint8Array`, and its `premiumUntil` milliseconds. */
export type Fields = Record<string, unknown>;

/** A document that is written only together with its record. Null `fields` remove it. */
export type Part = {path: string; fields: Fields | null};

export const pathOf = (
  type: DocumentType,
  {id, sessionId}: {id: string; sessionId?: string | null},
): string =>
  type === 'comment'
    ? `sessions/${sessionId}/comments/${id}`
    : `${COLLECTIONS[type]}/${id}`;

export const photoPath = (horseId: string): string =>
  `horses/${horseId}/media/photo`;

export const trackPath = (sessionId: string): string =>
  `sessions/${sessionId}/trackPoints/packed`;

export const heartPath = (sessionId: string): string =>
  `sessions/${sessionId}/hrSamples/packed`;

/** A record as the server keeps it, but for `syncedAt`, which the write adds. */
export const toDocument = (record: {id: string}): Fields => {
  const fields: Fields = {...record, deleted: false};
  delete fields.id;
  return fields;
};

export const sampleParts = (
  {id, samplesRevision: revision}: Session,
  {track, heart}: PackedSamples,
): Part[] => [
  {path: trackPath(id), fields: {revision, bytes: track}},
  {path: heartPath(id), fields: {revision, bytes: heart}},
];

export const ratingsPart = ({id, updatedAt, ratings}: Session): Part => ({
  path: `sessions/${id}/ratings/scores`,
  fields: {revision: updatedAt, scores: ratings},
});
