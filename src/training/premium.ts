import type {Horse} from './records/horse';
import type {Profile} from './records/profile';
import type {Share} from './records/share';

export const hasPremium = (
  {premiumUntil}: Pick<Profile, 'premiumUntil'>,
  now: number,
): boolean => premiumUntil !== null && premiumUntil > now;

export const isViewing = (share: Share, userId: string): boolean =>
  share.viewerId === userId && share.status === 'active';

export const isSharePaused = (
  share: Pick<Share, 'paused' | 'accessUntil'>,
  now: number,
): boolean => share.paused || share.accessUntil <= now;

/**
 * What this account may do with a horse: `write` its log, read its own log
 * while Premium has `lapsed`, `view` another rider's, or nothing while that
 * share is `paused`.
 */
type Access = 'write' | 'lapsed' | 'view' | 'paused';

export type StabledHorse = Horse & {
  access: Access;
  /** Null for the account's own horses. */
  share: Share | null;
  /** Whether its Premium charts show. A viewer sees them on the owner's Premium. */
  premium: boolean;
};

/** The server's order decides which horse is the free one; unsynced horses follow by age. */
const oldestFirst = (horses: Horse[], {horseIds}: Profile): Horse[] => {
  const rank = ({id}: Horse): number =>
    horseIds.includes(id) ? horseIds.indexOf(id) : horseIds.length;
  return [...horses].sort(
    (a, b) => rank(a) - rank(b) || a.createdAt - b.createdAt,
  );
};

/** The account's own horses, oldest first, then those shared with it, by name. */
export const stableOf = (
  horses: Horse[],
  shares: Share[],
  profile: Profile,
  now: number,
): StabledHorse[] => {
  const premium = hasPremium(profile, now);
  const own = oldestFirst(
    horses.filter(horse => horse.ownerId === profile.id),
    profile,
  ).map((horse, index): StabledHorse => ({
    ...horse,
    zoneLimits: profile.zoneLimits,
    access: premium || index === 0 ? 'write' : 'lapsed',
    share: null,
    premium,
  }));
  const shared = shares
    .filter(share => isViewing(share, profile.id))
    .flatMap((share): StabledHorse[] => {
      const horse = horses.find(({id}) => id === share.horseId);
      const paused = isSharePaused(share, now);
      return horse
        ? [
            {
              ...horse,
              access: paused ? 'paused' : 'view',
              share,
              premium: !paused,
            },
          ]
        : [];
    })
    .sort((a, b) => a.name.localeCompare(b.name));
  return [...own, ...shared];
};

export const mayAddHorse = (
  stable: StabledHorse[],
  premium: boolean,
): boolean => premium || stable.every(horse => horse.share !== null);

/** When the account's Premium or a share's access next runs out. Infinity if none does. */
export const nextLapse = (
  profile: Profile,
  shares: Share[],
  now: number,
): number =>
  Math.min(
    ...[
      profile.premiumUntil ?? 0,
      ...shares.map(share => share.accessUntil),
    ].filter(end => end > now),
  );

export const readableHorseIds = (stable: StabledHorse[]): string[] =>
  stable.filter(horse => horse.access !== 'paused').map(({id}) => id);

export const viewersOf = (shares: Share[], horseId: string): Share[] =>
  shares.filter(
    share => share.horseId === horseId && share.status === 'active',
  );
