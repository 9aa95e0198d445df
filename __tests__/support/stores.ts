import {memorySqlFile} from '../../dev/node/sqlFiles';
import {saveHorse} from '../../src/store/horses';
import {openStore} from '../../src/store/openStore';
import {aHorse} from './records';

/** A fresh real database that holds the horse "storm" of the account "rider". */
export const storeWithHorse = async (now = Date.now) => {
  const store = await openStore(memorySqlFile, 'rider', now);
  await store.write(db => saveHorse(db, aHorse()));
  return store;
};
