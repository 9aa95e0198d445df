import type {Files} from '../../device/Files';
import {logHeader, logLines} from '../../formats/csv/writeLog';
import type {LogStyle} from '../../formats/csv/writeLog';
import {unpackSamples} from '../../formats/packedSamples';
import type {Progress} from '../../formats/Progress';
import {writeGpx} from '../../formats/rides/writeGpx';
import {asBytes} from '../../formats/zipWriter';
import type {Fill} from '../../formats/zipWriter';
import {countSessions, getSessionsAfter} from '../../store/exports';
import {getPackedSamples} from '../../store/samples';
import type {Db, Store} from '../../store/Store';
import {startTimeOf} from '../../training/days';
import {asPlainError} from '../../training/PlainError';
import type {Horse} from '../../training/records/horse';
import type {Session} from '../../training/records/session';
import type {PackedSamples, Samples} from '../../training/samples';

/** What an export works with. `stage` names the next part of the work, and gives its progress. */
export type Exporting = {
  store: Store;
  files: Pick<Files, 'startFile'>;
  fetchSamples: (session: Session) => Promise<PackedSamples>;
  stage: (label: string) => Progress;
};

export type NamedHorse = Pick<Horse, 'id' | 'name'>;

/** A name that any file system takes, and that cannot lead out of its folder. */
export const safeName = (name: string): string =>
  name.replace(/[^\w'()\u00C0-\uFFFF-]+/g, ' ').trim() || 'Horse';

export const rideName = (session: Session): string =>
  `${session.day} ${startTimeOf(session).replace(':', '')} ${session.discipline}`;

/** Opens the share sheet with a finished file. One that could not be finished is removed. */
export const shareFile = async <T>(
  {files}: Exporting,
  name: string,
  mimeType: string,
  fill: Fill<T>,
): Promise<T> => {
  const file = await files.startFile(name, mimeType);
  try {
    const result = await fill(piece => file.append(asBytes(piece)));
    await file.share();
    return result;
  } catch (error) {
    await file.discard().catch(() => undefined);
    throw asPlainError(
      error,
      'The file could not be written. Free some storage and try again.',
    );
  }
};

/** Reads page after page, so that other work on the store goes on between them. */
export const inPages = async <T>(
  store: Store,
  next: (db: Db, after?: T) => Promise<T[]>,
  work: (page: T[], done: number) => Promise<void>,
): Promise<void> => {
  let done = 0;
  let page = await store.read(db => next(db));
  while (page.length > 0) {
    await work(page, done);
    done += page.length;
    const last = page.at(-1);
    page = await store.read(db => next(db, last));
  }
};

export const samplesFor = async (
  {store, fetchSamples}: Pick<Exporting, 'store' | 'fetchSamples'>,
  session: Session,
): Promise<Samples> =>
  unpackSamples(
    (await store.read(db => getPackedSamples(db, session))) ??
      (await fetchSamples(session)),
  );

export const rideAsGpx =
  (
    horse: NamedHorse,
    session: Session,
    samples: Samples,
    progress: Progress,
  ): Fill =>
  async write => {
    const title = `${horse.name}, ${session.discipline}`;
    for (const {text, share} of writeGpx(title, session, samples)) {
      await progress(share);
      await write(text);
    }
  };

export const logAsCsv =
  ({store, stage}: Exporting, horse: NamedHorse, style: LogStyle): Fill =>
  async write => {
    const progress = stage(`Writing the log of ${horse.name}`);
    const total = await store.read(db => countSessions(db, horse.id, 'all'));
    await write(logHeader(style));
    await inPages<Session>(
      store,
      (db, after) => getSessionsAfter(db, horse.id, after),
      async (page, done) => {
        await progress(done / total);
        await write(logLines(page, style));
      },
    );
  };

export const exportRide = async (
  exporting: Exporting,
  horse: NamedHorse,
  session: Session,
): Promise<void> => {
  const samples = await samplesFor(exporting, session);
  await shareFile(
    exporting,
    `${safeName(horse.name)} ${rideName(session)}.gpx`,
    'application/gpx+xml',
    rideAsGpx(horse, session, samples, exporting.stage('Writing the ride')),
  );
};

export const exportLog = (
  exporting: Exporting,
  horse: NamedHorse,
  style: LogStyle,
): Promise<void> =>
  shareFile(
    exporting,
    `${safeName(horse.name)} log.csv`,
    'text/csv',
    logAsCsv(exporting, horse, style),
  );
