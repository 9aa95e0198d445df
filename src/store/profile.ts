import {blankProfile} from '../training/records/profile';
import type {Profile, ProfileChoices} from '../training/records/profile';
import {putRecords, saveRecords} from './records';
import {profiles} from './schema/records';
import type {Db} from './Store';

export const getProfile = async (db: Db): Promise<Profile> =>
  (await db.select().from(profiles).get()) ?? blankProfile(db.userId);

export const saveProfile = async (
  db: Db,
  choices: Partial<ProfileChoices>,
): Promise<void> => {
  const profile = await getProfile(db);
  // With the defaults stored first, only the choices count as changed and are uploaded.
  await putRecords(db, 'profile', [profile]);
  await saveRecords(db, 'profile', [{...profile, ...choices}]);
};
