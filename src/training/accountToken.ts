import {v5 as uuidFrom} from 'uuid';

/** Every purchase ever made depends on this value. */
const NAMESPACE = '6f0c1d52-8b7e-4a39-9d54-2c1e7a90b3f6';

/** What the stores are told of an account, and hand back inside its receipts. */
export const accountTokenOf = (userId: string): string =>
  uuidFrom(userId, NAMESPACE);
