import {pathOf} from '../../cloud/documents';
import {unlessDenied} from '../../cloud/Server';
import {getWantedZoneCopies, putZoneCopy} from '../../store/sync/zoneCopies';
import type {Link} from './Link';

/**
 * Copies the account's zone limits onto its horses, for their viewers. Only that field is
 * written, with no stamp, so it neither overwrites nor outdates an edit from another phone.
 */
export const copyZoneLimits = async ({store, server}: Link): Promise<void> => {
  for (const horse of await store.read(getWantedZoneCopies)) {
    const path = pathOf('horse', horse);
    const fields = {zoneLimits: horse.zoneLimits};
    // A refusal means that the horse or the limits have changed, which the next pull tells.
    await server
      .commit([{document: {path, fields, keepsRest: true}}])
      .then(() => store.write(db => putZoneCopy(db, horse)), unlessDenied);
  }
};
