import {saveHorse} from '../../src/store/horses';
import {moveSession} from '../../src/store/moveSession';
import {getPackedSamples} from '../../src/store/samples';
import {getSession, saveSession} from '../../src/store/sessions';
import {aHorse, aSession} from '../support/records';
import {storeWithHorse} from '../support/stores';

const PACKED = {track: Uint8Array.of(1, 2, 3), heart: Uint8Array.of(4)};
const RIDE = aSession({id: 'ride', samplesRevision: 'first', notes: 'Keen'});

const storeWithRide = async packed => {
  const store = await storeWithHorse();
  await store.write(async db => {
    await saveHorse(db, aHorse({id: 'comet'}));
    await saveSession(db, RIDE, packed);
  });
  return store;
};

const move = store =>
  store.write(db => moveSession(db, 'ride', {id: 'moved', horseId: 'comet'}));

test('a moved ride keeps its notes and samples, and leaves the first horse', async () => {
  const store = await storeWithRide(PACKED);
  await move(store);
  const moved = await store.read(db => getSession(db, 'moved'));
  expect(moved).toMatchObject({
    horseId: 'comet',
    notes: 'Keen',
    unsynced: true,
  });
  expect(await store.read(db => getPackedSamples(db, moved))).toEqual(PACKED);
  expect(await store.read(db => getSession(db, 'ride'))).toBeNull();
});

test('a ride whose samples are only on the server is not moved', async () => {
  const store = await storeWithRide();
  await expect(move(store)).rejects.toThrow('not on this phone yet');
  expect(await store.read(db => getSession(db, 'ride'))).not.toBeNull();
});
