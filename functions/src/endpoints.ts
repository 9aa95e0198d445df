import {onDocumentUpdated} from 'firebase-functions/firestore';
import type {Change, QueryDocumentSnapshot} from 'firebase-functions/firestore';
import {onSchedule} from 'firebase-functions/scheduler';
import {z} from 'zod';
import {callable} from './callable';
import {database, horses, users} from './documents';
import {applyPremium, markLapses} from './premium/lapse';
import {finishRemovals, removeAccount} from './removal/account';
import {removeUnderHorse, removeUnderSession} from './removal/records';
import {invite, inviteInput, removeStaleInvites} from './sharing/invite';
import {join, joinInput} from './sharing/join';
import {copyName} from './sharing/names';
import {revoke, revokeInput} from './sharing/revoke';

const LONG_RUN = {timeoutSeconds: 540};

const changed = (
  change: Change<QueryDocumentSnapshot> | undefined,
  field: string,
): boolean => change?.before.get(field) !== change?.after.get(field);

export const createInvite = callable(inviteInput, invite);
export const joinShare = callable(joinInput, join);
export const revokeShare = callable(revokeInput, revoke);
export const deleteAccount = callable(z.unknown(), removeAccount, LONG_RUN);

export const dailyUpkeep = onSchedule(
  {schedule: 'every day 03:00', retryCount: 3, ...LONG_RUN},
  async () => {
    const db = database();
    const now = Date.now();
    await markLapses(db, now);
    await removeStaleInvites(db, now);
    await finishRemovals(db);
  },
);

export const sessionUpdated = onDocumentUpdated(
  {document: 'sessions/{id}', retry: true},
  async ({data, params: {id}}) => {
    if (data?.after.get('deleted')) {
      await removeUnderSession(database(), id);
    }
  },
);

/** A deleted horse's tombstone stays. It tells the owner's phones, and the missing share tells viewers. */
export const horseUpdated = onDocumentUpdated(
  {document: 'horses/{id}', retry: true, ...LONG_RUN},
  async ({data, params: {id}}) => {
    const db = database();
    if (data?.after.get('deleted')) {
      const ownerId = data.after.get('ownerId');
      // The next horse may have become the free one.
      await applyPremium(db, ownerId, Date.now());
      await removeUnderHorse(db, ownerId, id);
    } else if (changed(data, 'name')) {
      await copyName(horses(db).doc(id), 'horse', Date.now());
    }
  },
);

export const userUpdated = onDocumentUpdated(
  {document: 'users/{id}', retry: true},
  async ({data, params: {id}}) => {
    if (changed(data, 'displayName')) {
      const user = users(database()).doc(id);
      await copyName(user, 'owner', Date.now());
      await copyName(user, 'viewer', Date.now());
    }
  },
);
