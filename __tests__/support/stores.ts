import {memorySqlFile} from '../../dev/node/sqlFiles';
import {saveHorse} from '../../src/store/horses';
import {saveRecords} from '../../src/store/records';
import {openStore} from '../../src/store/sqlite/openStore';
import {aGoal, aHorse, aPlan, aSession} from './records';

/** A fresh real database that holds the horse "storm" of the account "rider". */
export const storeWithHorse = async (now = Date.now) => {
  const store = await openStore(memorySqlFile, 'rider', now);
  await store.write(db => saveHorse(db, aHorse()));
  return store;
};

/** The same, with records given as changes to the usual ones. */
export const storeWith = async ({sessions = [], goals = [], plans = []}) => {
  const store = await storeWithHorse();
  await store.write(async db => {
    await saveRecords(db, 'session', sessions.map(aSession));
    await saveRecords(db, 'goal', goals.map(aGoal));
    await saveRecords(db, 'plan', plans.map(aPlan));
  });
  return store;
};
