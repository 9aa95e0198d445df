import {addComment, getSessionComments} from '../../src/store/comments';
import {deleteHorse, getStableRecords, saveHorse} from '../../src/store/horses';
import {findSessions, saveSession} from '../../src/store/sessions';
import {closeClients} from '../support/clients';
import {newRider, shareHorse} from '../support/riders';
import {samplesOf, SyncedPhone} from '../support/SyncedPhone';
import {eventually} from '../support/waiting';
import {db} from './support/callers';

afterAll(closeClients);

/** A log that two phones have written all kinds of document into. */
const sharedLog = async () => {
  const pupil = await newRider({premium: true, horses: [{sessions: [{}]}]});
  const instructor = await newRider({horses: []});
  await shareHorse(pupil, instructor);
  const {
    horse,
    sessions: [session],
  } = pupil.logs[0];

  const owner = await SyncedPhone.synced(pupil);
  await owner.write(saveHorse, horse, 'AAAA');
  await owner.write(
    saveSession,
    {...session, ratings: {rhythm: 4}},
    samplesOf(2700),
  );
  const viewer = await SyncedPhone.synced(instructor);
  await viewer.write(addComment, session, {
    id: 'remark',
    text: 'Good.',
    authorName: 'Instructor',
  });
  await viewer.syncNow();
  await owner.syncNow();
  return {owner, viewer, horse, session};
};

test('a horse deleted on a phone leaves nothing on the server or with its viewer', async () => {
  const {owner, viewer, horse, session} = await sharedLog();
  const subcollections = async () =>
    [
      ...(await db.doc(`horses/${horse.id}`).listCollections()),
      ...(await db.doc(`sessions/${session.id}`).listCollections()),
    ].map(({id}) => id);
  expect(await subcollections()).toHaveLength(5);

  await owner.write(deleteHorse, horse.id);
  await owner.syncNow();
  await eventually(async () => expect(await subcollections()).toEqual([]));
  await viewer.syncNow();
  expect(await viewer.read(getStableRecords)).toMatchObject({
    horses: [],
    shares: [],
  });
  expect(await viewer.read(findSessions)).toEqual([]);
  expect(await viewer.read(getSessionComments, session.id)).toEqual([]);
});

test("a deleted account's comment and share leave the owner's phone", async () => {
  const {owner, viewer, session} = await sharedLog();
  expect(await owner.read(getSessionComments, session.id)).toHaveLength(1);

  await viewer.cloud.call('deleteAccount', {});
  await owner.syncNow();
  expect(await owner.read(getSessionComments, session.id)).toEqual([]);
  expect((await owner.read(getStableRecords)).shares).toEqual([]);
});
