import {FirebaseError} from 'firebase/app';
import pTimeout from 'p-timeout';
import {PlainError} from '../training/PlainError';

export const PATIENCE_MS = 15_000;

export const NO_CONNECTION = 'No connection. Check your signal and try again.';
const WRONG_LOGIN = 'The email or password is wrong.';

const WORDS: Record<string, string | undefined> = {
  'auth/email-already-in-use':
    'This email already has an account. Sign in instead.',
  'auth/invalid-credential': WRONG_LOGIN,
  'auth/invalid-email': 'This is not a valid email address.',
  'auth/network-request-failed': NO_CONNECTION,
  'auth/too-many-requests':
    'Too many attempts. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/user-not-found': 'No account uses this email.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/wrong-password': WRONG_LOGIN,
};

/** The server did not answer in time. It may still have acted. */
export class SlowServerError extends PlainError {
  constructor() {
    super('The server is taking too long to answer. Check your signal.');
  }
}

/** Gives a Firebase call a time limit, since a stalled connection hangs it, and words for its failure. */
export const inPlainWords = <T>(
  call: Promise<T>,
  milliseconds: number = PATIENCE_MS,
): Promise<T> =>
  pTimeout(call, {
    milliseconds,
    message: new SlowServerError(),
  }).catch((error: unknown) => {
    throw error instanceof FirebaseError
      ? new PlainError(
          WORDS[error.code] ?? `The server refused this (${error.code}).`,
          error,
        )
      : error;
  });
