import {pathOf} from '../../cloud/documents';
import {unlessDenied} from '../../cloud/Server';
import type {ServerDocument} from '../../cloud/Server';
import {getContact} from '../../store/sync/contact';
import {PlainError} from '../../training/PlainError';
import {
  blankProfile,
  profileChoicesSchema,
} from '../../training/records/profile';
import type {Link} from './Link';

/** Clocks this close count as agreeing. */
const TOLERANCE_MS = 1000;

/** If a measuring seems to take longer, the phone slept or its clock was set meanwhile. */
const LONGEST_MEASURING_MS = 60_000;

export class AccountDeletedError extends PlainError {
  constructor() {
    super('This account has been deleted.');
  }
}

export const readAccount = async ({
  store,
  server,
}: Link): Promise<ServerDocument | null> => {
  const account = await server.get(pathOf('profile', {id: store.userId}));
  if (account?.fields.deleted === true) {
    throw new AccountDeletedError();
  }
  return account;
};

/** Has the server put its time on the account, which the first sync creates. */
const touchAccount = async (link: Link, seenBefore: boolean): Promise<void> => {
  const {store, server} = link;
  if (seenBefore && (await server.commit([]).then(() => true, unlessDenied))) {
    return;
  }
  const {horseIds, updatedAt, ...blank} = blankProfile(store.userId);
  await ((await readAccount(link))
    ? server.commit([])
    : server.createAccount({
        ...profileChoicesSchema.parse(blank),
        horseIds,
        updatedAt,
      }));
};

/** How many milliseconds the server's clock is ahead of the phone's. */
export const measureClock = async (link: Link): Promise<number> => {
  const phoneTime = (): Promise<number> =>
    link.store.read(async db => db.now());
  const known = await link.store.read(getContact);
  const before = await phoneTime();
  await touchAccount(link, known.measuredAt > 0);
  const account = await readAccount(link);
  const took = (await phoneTime()) - before;
  if (!account || took < 0 || took > LONGEST_MEASURING_MS) {
    throw new PlainError('Syncing was interrupted.');
  }
  const measured = Math.round(account.syncedAt / 1000 - before - took / 2);
  const fits = (offset: number): boolean =>
    Math.abs(offset - measured) <= took / 2 + TOLERANCE_MS;
  return [0, known.offsetMs].find(fits) ?? measured;
};
