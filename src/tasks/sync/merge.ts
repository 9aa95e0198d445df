import type {Change} from '../../store/sync/outbox';
import {differingFields} from '../../training/records/differences';
import {changed, KINDS} from './kinds';

type Version = Record<string, unknown> & {updatedAt: number};

/** What a waiting edit becomes beside the server's version. Null when nothing is left to upload. */
export const survivingEdit = <R extends Version>(
  mine: R,
  theirs: R,
  change: Change,
): R | null => {
  const stampedInServerTime = change.changedAt === null;
  if (stampedInServerTime && theirs.updatedAt > mine.updatedAt) {
    return null;
  }
  const groups: string[][] = KINDS[change.type].apart ?? [];
  const inherited = groups
    .filter(
      ([first]) => !changed(change, first) && mine[first] !== theirs[first],
    )
    .flat()
    .map(field => [field, theirs[field]]);
  const merged = {...mine, ...Object.fromEntries(inherited)};
  return differingFields(merged, theirs).length > 0 ? merged : null;
};
