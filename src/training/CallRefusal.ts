export type RefusalReason =
  | 'signed-out'
  | 'stale-login'
  | 'account-deleted'
  | 'bad-input'
  | 'no-name'
  | 'no-premium'
  | 'unknown-horse'
  | 'too-many-invites'
  | 'too-many-guesses'
  | 'unknown-code'
  | 'expired-code'
  | 'own-horse'
  | 'sharing-paused'
  | 'not-your-share'
  | 'not-configured'
  | 'store-unreachable'
  | 'bad-receipt'
  | 'other-account';

/** The `details` of the error with which a Cloud Function says no. */
export type CallRefusal = {reason: RefusalReason; message: string};
