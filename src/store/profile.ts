import {blankProfile} from '../training/records/profile';
import type {Profile, ProfileChoices} from '../training/records/profile';
import {saveRecords} from './records';
import {profiles} from './schema/records';
import type {Db} from './Store';

export const getProfile = async (db: Db): Promise<Profile> =>
  (await db.select().from(profiles).get()) ?? blankProfile(db.userId);

export const saveProfile = async (
  db: Db,
  choices: Partial<ProfileChoices>,
): Promise<void> =>
  saveRecords(db, 'profile', [{...(await getProfile(db)), ...choices}]);
