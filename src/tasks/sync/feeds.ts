import {pathOf} from '../../cloud/documents';
import {DeniedError} from '../../cloud/Server';
import type {ServerDocument, Watched} from '../../cloud/Server';
import type {RecordType} from '../../store/schema/records';
import {feedKey} from '../../store/sync/cursors';
import {isSharePaused, isViewing} from '../../training/premium';
import type {Share} from '../../training/records/share';

/** Something on the server that this phone keeps a copy of. */
export type Feed = {
  key: string;
  type: RecordType;
  source: Watched;
  /** Set for another rider's horse. */
  horseId: string | null;
};

const feedOf = (
  type: RecordType,
  source: Watched,
  horseId: string | null = null,
): Feed => ({key: feedKey(type, horseId), type, source, horseId});

export const profileFeed = (userId: string): Feed =>
  feedOf('profile', {path: pathOf('profile', {id: userId})});

/** These decide which other feeds there are, and what may be uploaded. */
export const accountFeeds = (userId: string): Feed[] => [
  profileFeed(userId),
  ...['ownerId', 'viewerId'].map(role => ({
    ...feedOf('share', {whole: {type: 'share', equal: {[role]: userId}}}),
    key: `share/${role}`,
  })),
];

const ownedFeed = (ownerId: string, type: RecordType): Feed =>
  feedOf(type, {latest: {type, equal: {ownerId}}});

/** Each write to these touches the profile too, so they need no listeners of their own. */
export const logFeeds = (userId: string): Feed[] =>
  (['horse', 'session', 'goal', 'plan'] as const).map(type =>
    ownedFeed(userId, type),
  );

const sharedFeeds = ({ownerId, horseId}: Share): Feed[] => [
  feedOf('horse', {path: pathOf('horse', {id: horseId})}, horseId),
  ...(['session', 'goal', 'plan', 'comment'] as const).map(type =>
    feedOf(type, {latest: {type, equal: {ownerId, horseId}}}, horseId),
  ),
];

/** What other people write: comments on this account's log, and the logs shared with it. */
export const othersFeeds = (
  userId: string,
  shares: Share[],
  now: number,
): Feed[] => [
  ownedFeed(userId, 'comment'),
  ...shares
    .filter(share => isViewing(share, userId) && !isSharePaused(share, now))
    .flatMap(sharedFeeds)
    // The horses come first, so that their list is there while their logs arrive.
    .sort((a, b) => Number(b.type === 'horse') - Number(a.type === 'horse')),
];

/** A shared feed is refused when its share has just ended or paused, which the shares will tell. */
export const unlessShareEnded = (feed: Feed, error: unknown): void => {
  if (feed.horseId === null || !(error instanceof DeniedError)) {
    throw error;
  }
};

/** The same for what a listener heard and what a pull read, unless there is more to pull. */
export const versionOf = (
  {source}: Feed,
  documents: ServerDocument[],
): string =>
  'latest' in source
    ? String(documents[0]?.syncedAt ?? 0)
    : documents
        .map(
          ({id, fields, syncedAt}) =>
            id + syncedAt + JSON.stringify(fields, Object.keys(fields).sort()),
        )
        .join();
