import {toByteArray} from 'base64-js';
import {
  pathOf,
  photoPath,
  ratingsPart,
  sampleParts,
  toDocument,
} from '../../cloud/documents';
import type {Upload} from '../../cloud/Server';
import {getPhoto} from '../../store/photos';
import {getPackedSamples} from '../../store/samples';
import type {RecordOf, RecordType} from '../../store/schema/records';
import type {Db} from '../../store/Store';
import type {Change} from '../../store/sync/outbox';
import {
  profileChoicesSchema,
  profileSchema,
} from '../../training/records/profile';
import {figuresSchema} from '../../training/records/session';

/** All that sync must know of one type of record. */
type Kind<R> = {
  /**
   * Groups of fields that follow the server's version unless the edit changed the group's
   * first field. So editing the notes does not undo a trim made on another phone.
   */
  apart?: (keyof R & string)[][];
  /** What a save writes, given the record's own document. */
  upload?: (
    db: Db,
    record: R,
    change: Change,
    plain: Upload,
  ) => Promise<Upload>;
};

export const changed = ({fields}: Change, field: string): boolean =>
  fields === null || fields.includes(field);

/** In the order of upload, since each type may refer to those before it. */
export const KINDS: {[T in RecordType]: Kind<RecordOf<T>>} = {
  profile: {
    apart: profileSchema.keyof().options.map(field => [field]),
    upload: async (_db, profile, change) => ({
      profile: Object.fromEntries(
        [...profileChoicesSchema.keyof().options, 'updatedAt' as const]
          .filter(field => changed(change, field))
          .map(field => [field, profile[field]]),
      ),
    }),
  },
  horse: {
    apart: [['photoRevision'], ['zoneLimits']],
    upload: async (db, {id, photoRevision: revision}, change, {document}) => {
      const jpeg = revision && (await getPhoto(db, id, revision));
      const photo = {
        path: photoPath(id),
        fields: jpeg ? {revision, bytes: toByteArray(jpeg)} : null,
      };
      return {
        document: document && {...document, keepsRest: true},
        parts: changed(change, 'photoRevision') ? [photo] : [],
        addsHorse: id,
      };
    },
  },
  session: {
    apart: [
      [
        'samplesRevision',
        'startAt',
        'day',
        'utcOffsetMin',
        ...figuresSchema.keyof().options,
      ],
    ],
    upload: async (db, session, change, {document}) => {
      const packed =
        session.samplesRevision &&
        changed(change, 'samplesRevision') &&
        (await getPackedSamples(db, session));
      const neverRated =
        change.baseAt === 0 && Object.keys(session.ratings).length === 0;
      return {
        document,
        parts: [
          ...(packed ? sampleParts(session, packed) : []),
          ...(neverRated ? [] : [ratingsPart(session)]),
        ],
      };
    },
  },
  goal: {},
  plan: {},
  comment: {},
  share: {},
};

export const uploadOfSave = async <T extends RecordType>(
  db: Db,
  type: T,
  record: RecordOf<T>,
  change: Change,
): Promise<Upload> => {
  const plain = {
    document: {path: pathOf(type, record), fields: toDocument(record)},
  };
  return KINDS[type].upload?.(db, record, change, plain) ?? plain;
};

export const uploadOfDelete = (
  ownerId: string,
  {type, id, horseId, undone}: Change,
): Upload => {
  const path = pathOf(type, {id});
  const fields = {ownerId, deleted: true, ...(undone && {undone})};
  return type === 'horse'
    ? {document: {path, fields}, removesHorse: id}
    : {document: {path, fields: {...fields, horseId}}};
};
