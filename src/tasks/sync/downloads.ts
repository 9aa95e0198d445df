import {fromByteArray} from 'base64-js';
import {heartPath, photoPath, trackPath} from '../../cloud/documents';
import {unlessDenied} from '../../cloud/Server';
import {getWantedPhotos, putPhoto} from '../../store/photos';
import {getPackedSamples, putPackedSamples} from '../../store/samples';
import {getSession} from '../../store/sessions';
import {PlainError} from '../../training/PlainError';
import type {Session} from '../../training/records/session';
import type {PackedSamples} from '../../training/samples';
import type {Link} from './Link';
import {sideBySide} from './sideBySide';

export type SampledSession = Pick<Session, 'id' | 'samplesRevision'>;

/** Null if the server has another revision by now, or none. */
const downloadBytes = async (
  {server}: Link,
  path: string,
  revision: string | null,
): Promise<Uint8Array | null> => {
  const part = revision && (await server.download(path).catch(unlessDenied));
  return part &&
    part.fields.revision === revision &&
    part.fields.bytes instanceof Uint8Array
    ? part.fields.bytes
    : null;
};

export const fetchSamples = async (
  link: Link,
  {id, samplesRevision}: SampledSession,
): Promise<PackedSamples> => {
  const stored = await link.store.read(db =>
    getPackedSamples(db, {id, samplesRevision}),
  );
  if (stored) {
    return stored;
  }
  const [track, heart] = await Promise.all(
    [trackPath(id), heartPath(id)].map(path =>
      downloadBytes(link, path, samplesRevision),
    ),
  );
  if (!samplesRevision || !track || !heart) {
    throw new PlainError(
      'This session has changed on the server. Try again once it has synced.',
    );
  }
  await link.store.write(async db => {
    if ((await getSession(db, id))?.samplesRevision === samplesRevision) {
      await putPackedSamples(db, id, samplesRevision, {track, heart});
    }
  });
  return {track, heart};
};

/** Brings each horse's photo up to date, and removes those that are gone. */
export const fetchPhotos = async (link: Link): Promise<void> =>
  sideBySide(await link.store.read(getWantedPhotos), async wanted => {
    const {id, photoRevision} = wanted;
    const jpeg = await downloadBytes(link, photoPath(id), photoRevision);
    await link.store.write(db =>
      putPhoto(db, wanted, jpeg && fromByteArray(jpeg)),
    );
  });
