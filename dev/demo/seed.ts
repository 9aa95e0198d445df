import {addYears, subDays} from 'date-fns';
import {randomUUID} from 'node:crypto';
import {blankProfile} from '../../src/training/records/profile';
import {LOGINS} from '../logins';
import {putAccount, shareDocument} from '../server/accounts';
import type {SeededAccount} from '../server/accounts';
import type {Admin} from '../server/admin';
import {documentOf, putDocuments} from '../server/documents';
import {commentsOn} from './comments';
import {logOf, OWN_HORSES, PUPILS_HORSES} from './horses';
import type {DemoHorse} from './horses';

/** Whoever has a horse shares it with the instructor, and so has Premium. */
const accountOf = (
  email: string,
  displayName: string | null,
  horses: DemoHorse[],
  now: number,
): SeededAccount => {
  const id = randomUUID();
  return {
    ...blankProfile(id),
    email,
    displayName,
    updatedAt: now,
    ...(horses.length > 0 && {
      premiumUntil: addYears(now, 1).getTime(),
      premiumSource: 'appStore',
    }),
    logs: horses.map(horse => logOf(horse, id, now)),
  };
};

export const hasAccounts = async ({auth}: Admin): Promise<boolean> =>
  (await auth.listUsers(1)).users.length > 0;

/** Makes the test logins, with simulated logs that end `now`. */
export const seedDemo = async (admin: Admin, now: number): Promise<void> => {
  const newRider = accountOf(LOGINS.newRider.email, null, [], now);
  const instructor = accountOf(
    LOGINS.instructor.email,
    'Demo instructor',
    [],
    now,
  );
  const rider = accountOf(LOGINS.premium.email, 'Demo rider', OWN_HORSES, now);
  const pupils = PUPILS_HORSES.map((horse, index) =>
    accountOf(
      `pupil${index + 1}@example.com`,
      `Pupil ${index + 1}`,
      [horse],
      now,
    ),
  );

  await Promise.all(
    [newRider, instructor, rider, ...pupils].map(account =>
      putAccount(admin, account),
    ),
  );
  const joinedAt = subDays(now, 3).getTime();
  await putDocuments(admin, [
    ...[rider, ...pupils].map(owner =>
      shareDocument(owner.logs[0].horse, owner, instructor, joinedAt),
    ),
    ...[rider, ...pupils.slice(0, 2)]
      .flatMap(owner => commentsOn(owner.logs[0], [instructor, owner], now))
      .map(comment => documentOf('comment', comment)),
  ]);
};
