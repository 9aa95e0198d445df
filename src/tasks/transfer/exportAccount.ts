import {toByteArray} from 'base64-js';
import type {LogStyle} from '../../formats/csv/writeLog';
import type {Progress} from '../../formats/Progress';
import {writeZip} from '../../formats/zipWriter';
import type {AddEntry, Fill} from '../../formats/zipWriter';
import {
  countSessions,
  getOwnRecords,
  getSessionsAfter,
} from '../../store/exports';
import type {OwnedType} from '../../store/exports';
import {getStableRecords} from '../../store/horses';
import {getPhoto} from '../../store/photos';
import {isOwnLogArriving} from '../../store/sync/arrivals';
import {startTimeOf} from '../../training/days';
import type {Day} from '../../training/days';
import {showDate} from '../../training/readouts';
import type {Horse} from '../../training/records/horse';
import type {Session} from '../../training/records/session';
import {
  inPages,
  logAsCsv,
  rideAsGpx,
  rideName,
  safeName,
  samplesFor,
  shareFile,
} from './exportFiles';
import type {Exporting} from './exportFiles';

type Archive = Exporting & {
  add: AddEntry;
  /** Numbers a path that is taken already. */
  unique: (path: string) => string;
  /** What could not be put in, each in the rider's words. */
  missing: string[];
};

const RECORD_TYPES: OwnedType[] = [
  'horse',
  'session',
  'goal',
  'plan',
  'comment',
  'share',
];

/** With no signal each fetch waits for its timeout, so the rest are not tried. */
const FAILURES_IN_A_ROW = 3;

const givingUp = (
  fetch: Exporting['fetchSamples'],
): Exporting['fetchSamples'] => {
  let failures: unknown[] = [];
  return async session => {
    if (failures.length >= FAILURES_IN_A_ROW) {
      throw failures[0];
    }
    const samples = await fetch(session).catch((error: unknown) => {
      failures.push(error);
      throw error;
    });
    failures = [];
    return samples;
  };
};

const pathNumberer = (): Archive['unique'] => {
  const taken = new Set<string>();
  return path => {
    let free = path;
    for (let number = 2; taken.has(free.toLowerCase()); number += 1) {
      free = `${path} (${number})`;
    }
    taken.add(free.toLowerCase());
    return free;
  };
};

const recordsAsJson =
  ({store}: Exporting, type: OwnedType, pause: () => Promise<void>): Fill =>
  async write => {
    await write('[');
    await inPages<{id: string}>(
      store,
      (db, after) => getOwnRecords(db, type, after),
      async (page, done) => {
        await pause();
        const lines = page.map(record => JSON.stringify(record)).join(',\n');
        await write(`${done > 0 ? ',' : ''}\n${lines}`);
      },
    );
    await write('\n]\n');
  };

const addRides = async (
  archive: Archive,
  horse: Horse,
  folder: string,
): Promise<void> => {
  const {store, stage, add, unique, missing} = archive;
  const total = await store.read(db => countSessions(db, horse.id, 'recorded'));
  const overall = stage(`Writing the rides of ${horse.name}`);
  let done = 0;
  const progress: Progress = share => overall((done + share) / total);
  await inPages<Session>(
    store,
    (db, after) => getSessionsAfter(db, horse.id, after),
    async page => {
      for (const ride of page.filter(session => session.samplesRevision)) {
        await progress(0);
        const samples = await samplesFor(archive, ride).catch(() => null);
        if (samples) {
          const path = `${unique(`${folder}/${rideName(ride)}`)}.gpx`;
          await add(path, rideAsGpx(horse, ride, samples, progress));
        } else {
          missing.push(
            `${horse.name}: the recording of ${showDate(ride.day)}, ${startTimeOf(ride)}`,
          );
        }
        done += 1;
      }
    },
  );
};

const addPhoto = async (
  {store, add, missing}: Archive,
  {id, name, photoRevision}: Horse,
  folder: string,
): Promise<void> => {
  const jpeg =
    photoRevision && (await store.read(db => getPhoto(db, id, photoRevision)));
  if (jpeg) {
    await add(`${folder}/photo.jpg`, write => write(toByteArray(jpeg)));
  } else if (photoRevision) {
    missing.push(`${name}: the photo`);
  }
};

/** Everything that the account owns, as one zip. Resolves to what is missing from it. */
export const exportAccount = (
  exporting: Exporting,
  {email, today, style}: {email: string; today: Day; style: LogStyle},
): Promise<string[]> => {
  const fill = async (add: AddEntry): Promise<string[]> => {
    const missing = (await exporting.store.read(isOwnLogArriving))
      ? ['The part of your log that has not downloaded yet']
      : [];
    const fetchSamples = givingUp(exporting.fetchSamples);
    const archive = {
      ...exporting,
      fetchSamples,
      add,
      missing,
      unique: pathNumberer(),
    };
    const {profile, horses} = await archive.store.read(getStableRecords);

    await add('records/account.json', write =>
      write(JSON.stringify({email, ...profile}, null, 2)),
    );
    const progress = archive.stage('Writing your records');
    for (const [index, type] of RECORD_TYPES.entries()) {
      const pause = (): Promise<void> => progress(index / RECORD_TYPES.length);
      await add(`records/${type}s.json`, recordsAsJson(archive, type, pause));
    }
    for (const horse of horses.filter(({ownerId}) => ownerId === profile.id)) {
      const folder = archive.unique(`horses/${safeName(horse.name)}`);
      await add(`${folder}/log.csv`, logAsCsv(archive, horse, style));
      await addPhoto(archive, horse, folder);
      await addRides(archive, horse, folder);
    }
    if (missing.length > 0) {
      const lines = [
        'These were not on the phone and could not be fetched:',
        ...missing,
        '',
      ];
      await add('missing.txt', write => write(lines.join('\r\n')));
    }
    return missing;
  };
  return shareFile(
    exporting,
    `Canterline ${today}.zip`,
    'application/zip',
    write => writeZip(write, fill),
  );
};
