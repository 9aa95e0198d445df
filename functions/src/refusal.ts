import {HttpsError} from 'firebase-functions/https';
import type {FunctionsErrorCode} from 'firebase-functions/https';
import type {CallRefusal, RefusalReason} from '../../src/training/CallRefusal';

const REFUSALS: Record<RefusalReason, [FunctionsErrorCode, string]> = {
  'signed-out': ['unauthenticated', 'Sign in again to do this.'],
  'stale-login': [
    'unauthenticated',
    'Enter your password again to delete the account.',
  ],
  'account-deleted': ['permission-denied', 'This account has been deleted.'],
  'bad-input': [
    'invalid-argument',
    'The server did not understand this. Update the app and try again.',
  ],
  'no-name': ['failed-precondition', 'Choose a display name first.'],
  'no-premium': ['permission-denied', 'Sharing a log needs Premium.'],
  'unknown-horse': [
    'not-found',
    'This horse has not reached the server yet. Let it sync and try again.',
  ],
  'too-many-invites': [
    'resource-exhausted',
    'This horse has too many open invites. Revoke one first.',
  ],
  'too-many-guesses': [
    'resource-exhausted',
    'Too many wrong codes. Try again in an hour.',
  ],
  'unknown-code': [
    'not-found',
    'No open invite has this code. Check it, or ask for a new one.',
  ],
  'expired-code': [
    'failed-precondition',
    'This code has expired. Ask for a new one.',
  ],
  'own-horse': [
    'failed-precondition',
    'This code is for your own horse. Send it to the person you are inviting.',
  ],
  'sharing-paused': [
    'failed-precondition',
    'Sharing is paused until the owner renews Premium.',
  ],
  'not-your-share': [
    'permission-denied',
    'Only the owner or the viewer can end this share.',
  ],
  'not-configured': [
    'failed-precondition',
    'The server is not set up to check purchases from this store.',
  ],
  'store-unreachable': ['unavailable', 'The server could not reach the store.'],
  'bad-receipt': [
    'invalid-argument',
    'The store does not confirm this purchase of Canterline Premium.',
  ],
  'other-account': [
    'permission-denied',
    'This subscription belongs to another Canterline account. Sign in to that one to use it.',
  ],
};

/**
 * The message is in the details too, since the client SDK appends the HTTP status
 * to an error's own. `cause` goes only to the server's log.
 */
export const refusal = (reason: RefusalReason, cause?: unknown): HttpsError => {
  const [code, message] = REFUSALS[reason];
  const details: CallRefusal = {reason, message};
  return Object.assign(new HttpsError(code, message, details), {cause});
};
