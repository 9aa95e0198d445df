import {randomUUID} from 'node:crypto';
import {csvOf} from '../../../dev/files/csvFiles';
import {unpackSamples} from '../../../src/formats/packedSamples';
import {addComment} from '../../../src/store/comments';
import {getPastImports, undoImport} from '../../../src/store/imports';
import {moveSession} from '../../../src/store/moveSession';
import {
  deleteSessions,
  getSession,
  saveSession,
} from '../../../src/store/sessions';
import {closeClients} from '../../support/clients';
import {picked} from '../../support/files';
import {
  LOG_FILE,
  RIDE_FILE,
  rideOn,
  importingPhones,
  trimRide,
  undoLatest,
} from '../../support/importingPhones';
import {aPlan} from '../../support/records';
import {losingReply, syncInTurn} from '../../support/SyncedPhone';

afterEach(closeClients);

const WORDS = {notes: 'Spooked at the gate', ratings: {calmness: 2}, effort: 4};

const editRide = async (phone, changes) =>
  phone.edit('session', (await rideOn(phone)).id, changes);

/** Two phones that have each imported these files, and have not synced since. */
const importedOnBoth = async (...files) => {
  const stable = await importingPhones();
  const [one, two] = stable.phones;
  await stable.importOn(one, files);
  const {importId} = await stable.importOn(two, files);
  return {...stable, one, two, secondImportId: importId};
};

describe('the same files on two phones are in the log once', () => {
  test('with both of two like rows, and no word of a problem', async () => {
    const {one, two, settle} = await importedOnBoth(RIDE_FILE, LOG_FILE);
    const first = await one.all('session');
    expect(first).toHaveLength(4);
    expect(await settle()).toMatchObject(first.map(({id}) => ({id})));
    expect(await two.read(getPastImports)).toEqual([]);
    expect([...one.problems, ...two.problems]).toEqual([]);
  });

  test('when one uploads while a batch of the other is on its way', async () => {
    const {one, two, settle} = await importedOnBoth(
      picked('log.csv', csvOf(50)),
    );
    let batches = 0;
    await two.syncNow(async (name, request, [uploads]) => {
      if (name === 'commit' && uploads.length > 0 && ++batches === 2) {
        await one.syncNow();
      }
      return request();
    });
    expect(await settle()).toHaveLength(50);
    expect(await one.read(getPastImports)).toMatchObject([{sessionCount: 30}]);
    expect(await two.read(getPastImports)).toMatchObject([{sessionCount: 20}]);
    expect(two.problems).toEqual([]);
  });

  test('after a lost reply and a restart', async () => {
    const {two, settle} = await importedOnBoth(RIDE_FILE, LOG_FILE);
    await expect(two.syncNow(losingReply)).rejects.toThrow('No signal');
    await two.restart();
    expect(await settle()).toHaveLength(4);
  });

  test('when a row gave the ride its words', async () => {
    const row = picked(
      'log.csv',
      'Date,Duration (min),Notes\n2026-09-12T08:00:00Z,4 min,Round the field\n',
    );
    const {settle} = await importedOnBoth(RIDE_FILE, row);
    expect(await settle()).toMatchObject([
      {source: 'gps', notes: 'Round the field'},
    ]);
  });

  test('with what only the later phone has', async () => {
    const {two, importOn, settle} = await importedOnBoth(LOG_FILE);
    await importOn(two, [RIDE_FILE]);
    expect(await settle()).toHaveLength(4);
  });

  test('with the edits and the trim made on the first', async () => {
    const {one, settle} = await importedOnBoth(RIDE_FILE);
    await editRide(one, WORDS);
    await trimRide(one, 100);
    expect(await settle()).toMatchObject([{...WORDS, durationSec: 100}]);
  });

  test('with the edits that the first has yet to upload', async () => {
    const {one, two, settle} = await importedOnBoth(RIDE_FILE);
    await one.syncNow();
    await editRide(one, WORDS);
    await two.syncNow();
    expect(await settle()).toMatchObject([WORDS]);
  });

  test('with the edit of a form that was open on the later copy', async () => {
    const {two, settle} = await importedOnBoth(RIDE_FILE);
    const {id} = await rideOn(two);
    await settle();
    await two.write(saveSession, {
      ...(await two.read(getSession, id)),
      ...WORDS,
    });
    expect(await settle()).toMatchObject([WORDS]);
  });
});

describe('the later copy stays beside the first', () => {
  test.each([
    ['notes', ({two}) => editRide(two, {notes: WORDS.notes})],
    ['ratings', ({two}) => editRide(two, {ratings: WORDS.ratings})],
    ['a discipline', ({two}) => editRide(two, {discipline: 'endurance'})],
    ['a trim', ({two}) => trimRide(two, 100)],
    [
      'a plan',
      async ({two, horseId}) =>
        two.add(
          'plan',
          aPlan({horseId, status: 'done', sessionId: (await rideOn(two)).id}),
        ),
    ],
    [
      'a comment',
      async ({two}) =>
        two.write(addComment, await rideOn(two), {
          id: randomUUID(),
          text: 'Lovely',
          authorName: 'Rider',
        }),
    ],
  ])('if it has %s of its own', async (_, change) => {
    const stable = await importedOnBoth(RIDE_FILE);
    await change(stable);
    const own = {...(await rideOn(stable.two)), updatedAt: expect.any(Number)};
    const log = await stable.settle();
    expect(log).toHaveLength(2);
    expect(log).toContainEqual(own);
  });

  test('if it is for another horse', async () => {
    const {phones, otherHorseId, importOn, settle} = await importingPhones();
    await importOn(phones[0], [RIDE_FILE]);
    await importOn(phones[1], [RIDE_FILE], otherHorseId);
    expect(await settle()).toHaveLength(2);
  });

  test.each([0, 1])('if phone %i logged its sessions by hand', async index => {
    const {phones, importOn, settle} = await importingPhones();
    await importOn(phones[1 - index], [LOG_FILE]);
    for (const row of await phones[1 - index].all('session')) {
      await phones[index].write(saveSession, {...row, id: randomUUID()});
    }
    expect(await settle()).toHaveLength(6);
  });
});

describe('an undo takes back only the import of its own phone', () => {
  test.each([
    ['before either has synced', ({one}) => undoLatest(one)],
    [
      'that the other has not heard of',
      async ({one}) => {
        await one.syncNow();
        await undoLatest(one);
      },
    ],
    [
      'that goes up after the other has synced',
      async ({one, two}) => {
        await one.syncNow();
        await undoLatest(one);
        await two.syncNow();
      },
    ],
    [
      'on the later phone',
      async ({one, two, secondImportId}) => {
        await syncInTurn(one, two);
        await two.write(undoImport, secondImportId);
      },
    ],
    [
      'followed by the same import',
      async ({one, two, importOn}) => {
        await syncInTurn(one, two);
        await undoLatest(one);
        await importOn(one, [RIDE_FILE, LOG_FILE]);
      },
    ],
  ])('%s', async (_, undo) => {
    const stable = await importedOnBoth(RIDE_FILE, LOG_FILE);
    await undo(stable);
    expect(await stable.settle()).toHaveLength(4);
  });

  test('and an undo on each leaves nothing', async () => {
    const {one, two, settle} = await importedOnBoth(RIDE_FILE, LOG_FILE);
    for (const phone of [one, two]) {
      await settle();
      await undoLatest(phone);
    }
    expect(await settle()).toEqual([]);
  });

  test("and the other's edits, trim and plan stay", async () => {
    const {one, two, horseId, settle} = await importedOnBoth(RIDE_FILE);
    const [{id: sessionId}] = await settle();
    await undoLatest(one);
    await editRide(two, WORDS);
    await trimRide(two, 100);
    await two.add('plan', aPlan({horseId, status: 'done', sessionId}));
    const log = await settle();
    expect(log).toMatchObject([{...WORDS, durationSec: 100}]);
    expect(await one.all('plan')).toMatchObject([{sessionId: log[0].id}]);
    expect(two.problems).toEqual([]);
  });

  test('and a trim that the other never fetched gives way to the whole ride', async () => {
    const {one, two, settle} = await importedOnBoth(RIDE_FILE);
    await editRide(one, WORDS);
    await trimRide(one, 100);
    await syncInTurn(one, two);
    await undoLatest(one);
    const log = await settle();
    expect(log).toMatchObject([{...WORDS, durationSec: 240}]);
    expect(unpackSamples(await one.sync.fetchSamples(log[0])).finishT).toBe(
      300,
    );
  });
});

describe.each([0, 1])('on phone %i', index => {
  test('a delete is final', async () => {
    const {phones, settle} = await importedOnBoth(RIDE_FILE);
    await phones[index].write(deleteSessions, await settle());
    expect(await settle()).toEqual([]);
  });

  test('a move leaves nothing with the first horse', async () => {
    const {phones, otherHorseId, settle} = await importedOnBoth(RIDE_FILE);
    const [{id}] = await settle();
    const moved = {id: randomUUID(), horseId: otherHorseId};
    await phones[index].write(moveSession, id, moved);
    expect(await settle()).toMatchObject([moved]);
  });
});
