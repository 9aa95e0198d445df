import {gpx} from '@tmcw/togeojson';
import {DOMParser} from '@xmldom/xmldom';
import {strFromU8, unzipSync} from 'fflate';
import {packSamples} from '../../../src/formats/packedSamples';
import {saveHorse} from '../../../src/store/horses';
import {getProfile} from '../../../src/store/profile';
import {putRecords} from '../../../src/store/records';
import {saveSession} from '../../../src/store/sessions';
import {getArrivals} from '../../../src/store/sync/arrivals';
import {putCursor} from '../../../src/store/sync/cursors';
import {exportAccount} from '../../../src/tasks/transfer/exportAccount';
import {exportLog, exportRide} from '../../../src/tasks/transfer/exportFiles';
import {PlainError} from '../../../src/training/PlainError';
import {samplesOf} from '../../../src/training/ride/samplesOf';
import {
  exportingFrom,
  PAUSED_RIDE,
  sessionsIn,
  storedSessions,
} from '../../support/files';
import {
  aComment,
  aGoal,
  aHorse,
  aPlan,
  aSession,
  aShare,
} from '../../support/records';
import {storeWithHorse} from '../../support/stores';

const PACKED = packSamples(samplesOf(PAUSED_RIDE).samples);
const STYLE = {units: 'km', decimalMark: '.'};
const ACCOUNT = {email: 'rider@example.com', today: '2026-12-01', style: STYLE};

let store;
beforeEach(async () => {
  store = await storeWithHorse();
});
afterEach(() => store.close());

const put = (type, ...records) =>
  store.write(db => putRecords(db, type, records));

const zipOf = async changes => {
  const exporting = exportingFrom(store, changes);
  const missing = await exportAccount(exporting, ACCOUNT);
  const entries = unzipSync(exporting.shared[0].bytes);
  const text = path => strFromU8(entries[path]);
  return {
    missing,
    paths: Object.keys(entries),
    text,
    json: name => JSON.parse(text(`records/${name}.json`)),
  };
};

describe('a ride as GPX', () => {
  let file;
  beforeEach(async () => {
    await store.write(db =>
      saveSession(db, aSession({notes: 'Private'}), PACKED),
    );
    const exporting = exportingFrom(store);
    await exportRide(
      exporting,
      aHorse({name: 'Salt & <Pepper>'}),
      (await storedSessions(store))[0],
    );
    file = {
      name: exporting.shared[0].name,
      text: String(exporting.shared[0].bytes),
    };
  });

  test('is read by another program, with its pause and heart rate', () => {
    const [{properties, geometry}] = gpx(
      new DOMParser().parseFromString(file.text, 'text/xml'),
    ).features;
    expect(file.name).toBe('Salt Pepper 2026-09-14 1000 dressage.gpx');
    expect(properties.name).toBe('Salt & <Pepper>, dressage');
    expect(geometry.coordinates.map(line => line.length)).toEqual([61, 61]);
    expect(properties.coordinateProperties.heart.flat()).toEqual(
      Array(122).fill(120),
    );
    expect(properties.coordinateProperties.times[1][0]).toBe(
      '2026-09-14T10:03:00.000Z',
    );
    expect(file.text).not.toContain('Private');
  });

  test.each([
    [
      'drops our extension',
      /<cl:CanterlineRide>[^]*<\/cl:CanterlineRide>/,
      240,
      600,
    ],
    ['crops it', /<trkseg>[^]*?<\/trkseg>/, 120, 300],
  ])(
    'is measured afresh when another program %s',
    async (_, removed, durationSec, distanceM) => {
      expect(await sessionsIn(file.text.replace(removed, ''))).toMatchObject([
        {durationSec, distanceM, avgHr: 120},
      ]);
    },
  );
});

test('a log as CSV keeps formulas as text, in the rider’s units and number style', async () => {
  const notes = ['=1+1', '@SUM(A1)\nagain', ' -2', 'a,=1+1', 'Plain'];
  await put(
    'session',
    ...notes.map((text, index) =>
      aSession({day: `2026-09-1${index}`, notes: text, distanceM: 20_116.8}),
    ),
  );
  const exporting = exportingFrom(store);
  await exportLog(exporting, aHorse(), {units: 'mi', decimalMark: ','});
  const [header, ...rows] = String(exporting.shared[0].bytes).split('\r\n');
  expect(header).toMatch(
    /^\uFEFFDate;Start time;Discipline;Duration \(min\);Distance \(mi\);Effort;Notes;/,
  );
  expect(rows[0]).toBe(
    "2026-09-10;10:00;dressage;45;12,5;6;'=1+1;;;;;;;UTC+00:00",
  );
  expect(rows.slice(1, 5).map(row => row.split(';')[6])).toEqual([
    '"\'@SUM(A1)\nagain"',
    "' -2",
    '"a,=1+1"',
    'Plain',
  ]);
});

describe('the account as a zip', () => {
  test('holds all its own records and files, and nothing of a log shared with it', async () => {
    await store.write(async db => {
      await saveHorse(
        db,
        aHorse({id: 'twin', name: '../storm'}),
        Buffer.from('JPEG').toString('base64'),
      );
      await saveSession(db, aSession(), PACKED);
      await saveSession(db, aSession(), PACKED);
    });
    await put('session', ...Array.from({length: 450}, () => aSession()));
    await put('goal', aGoal());
    await put('plan', aPlan());
    const theirs = {ownerId: 'pupil', horseId: 'comet'};
    await put('horse', aHorse({id: 'comet', name: 'Comet', ownerId: 'pupil'}));
    await put('session', aSession(theirs));
    await put(
      'comment',
      aComment({...theirs, text: 'Mine'}),
      aComment({...theirs, authorId: 'pupil'}),
    );

    const {missing, paths, text, json} = await zipOf();
    expect(missing).toEqual([]);
    expect(paths.filter(path => !path.startsWith('records/'))).toEqual([
      'horses/Storm/log.csv',
      'horses/Storm/2026-09-14 1000 dressage.gpx',
      'horses/Storm/2026-09-14 1000 dressage (2).gpx',
      'horses/storm (2)/log.csv',
      'horses/storm (2)/photo.jpg',
    ]);
    expect(json('account')).toMatchObject({
      email: 'rider@example.com',
      units: 'km',
    });
    expect(
      ['horses', 'sessions', 'goals', 'plans', 'shares'].map(
        name => json(name).length,
      ),
    ).toEqual([2, 452, 1, 1, 0]);
    expect(json('comments')).toMatchObject([{text: 'Mine'}]);
    expect(text('horses/Storm/log.csv').trim().split('\r\n')).toHaveLength(453);
    expect(text('horses/storm (2)/photo.jpg')).toBe('JPEG');
  });

  describe('with recordings that are not on the phone', () => {
    beforeEach(() =>
      put(
        'session',
        ...[1, 2, 3, 4, 5].map(n =>
          aSession({day: `2026-09-0${n}`, samplesRevision: 'elsewhere'}),
        ),
      ),
    );

    test('fetches them', async () => {
      const {missing, text} = await zipOf({fetchSamples: async () => PACKED});
      expect(missing).toEqual([]);
      expect(
        await sessionsIn(text('horses/Storm/2026-09-05 1000 dressage.gpx')),
      ).toMatchObject([{distanceM: 600}]);
    });

    test('says which are missing, without waiting for each when there is no signal', async () => {
      const fetchSamples = jest.fn(() =>
        Promise.reject(new PlainError('No signal.')),
      );
      const {missing, text} = await zipOf({fetchSamples});
      expect(missing).toHaveLength(5);
      expect(text('missing.txt')).toContain(
        'Storm: the recording of 5 Sep 2026, 10:00',
      );
      expect(fetchSamples).toHaveBeenCalledTimes(3);
    });
  });

  test('says so until a first pull has brought the whole log', async () => {
    const profile = {...(await store.read(getProfile)), horseIds: ['storm']};
    await store.write(db => putRecords(db, 'profile', [profile]));
    const notice = 'The part of your log that has not downloaded yet';
    expect((await zipOf()).text('missing.txt')).toContain(notice);

    const pulling = {
      syncedAt: 1,
      backfill: {after: null, done: 200, total: 230},
    };
    await store.write(db => putCursor(db, {...pulling, feed: 'session'}));
    expect((await zipOf()).missing).toContain(notice);

    // Another rider's log that is still arriving is no part of the zip.
    await store.write(async db => {
      const theirs = {ownerId: 'pupil', updatedAt: 1};
      await putCursor(db, {...pulling, feed: 'session', backfill: null});
      await putRecords(db, 'horse', [aHorse({...theirs, id: 'gale'})]);
      await putRecords(db, 'share', [
        aShare({...theirs, horseId: 'gale', viewerId: store.userId}),
      ]);
      await putCursor(db, {...pulling, feed: 'session/gale', horseId: 'gale'});
    });
    expect(await store.read(getArrivals)).toMatchObject([{own: false}]);
    expect((await zipOf()).missing).not.toContain(notice);
  });

  test('is removed, not shared, when cancelled', async () => {
    const exporting = exportingFrom(store, {
      stage: () => () => Promise.reject(new PlainError('Cancelled.')),
    });
    await expect(exportAccount(exporting, ACCOUNT)).rejects.toThrow(
      'Cancelled.',
    );
    expect(exporting).toMatchObject({
      shared: [],
      discarded: ['Canterline 2026-12-01.zip'],
    });
  });
});
