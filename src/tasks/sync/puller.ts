import {getServerNow} from '../../store/sync/contact';
import {getCursors} from '../../store/sync/cursors';
import type {Cursor} from '../../store/sync/cursors';
import {readAccount} from './account';
import {logFeeds, unlessShareEnded, versionOf} from './feeds';
import type {Feed} from './feeds';
import type {Link} from './Link';
import {pullChanges, settlesAt} from './pullChanges';
import {pullShares} from './pullShares';
import {receive} from './receive';
import {sideBySide} from './sideBySide';

/** Knows which feeds may have news, and pulls only those. */
export interface Puller {
  /** Notes what a listener heard, and tells whether it is news. */
  hear(feed: Feed, version: string): boolean;
  /** These feeds, or all, are due whatever was heard. */
  doubt(feeds?: Feed[]): void;
  pullDue(feeds: Feed[]): Promise<void>;
}

/** Gives the version that it read. */
const pullFeed = async (
  link: Link,
  feed: Feed,
  cursor: Cursor | undefined,
  now: number,
): Promise<string> => {
  const {source, type} = feed;
  if ('latest' in source) {
    const pulled = await pullChanges(link, feed, source.latest, cursor, now);
    return String(pulled.syncedAt);
  }
  if ('whole' in source) {
    return versionOf(feed, await pullShares(link, source.whole));
  }
  const found = await (type === 'profile'
    ? readAccount(link)
    : link.server.get(source.path));
  const documents = found ? [found] : [];
  await receive(link, type, documents);
  return versionOf(feed, documents);
};

export const createPuller = (link: Link): Puller => {
  const pulled = new Map<string, string>();
  const heard = new Map<string, string>();

  const doubt: Puller['doubt'] = feeds =>
    feeds ? feeds.forEach(({key}) => pulled.delete(key)) : pulled.clear();

  const hasNews = ({key}: Feed): boolean =>
    !pulled.has(key) || (heard.has(key) && heard.get(key) !== pulled.get(key));

  const pullDue: Puller['pullDue'] = async feeds => {
    const cursors = await link.store.read(getCursors);
    const now = await link.store.read(getServerNow);
    const due = feeds.filter(
      feed => hasNews(feed) || settlesAt(cursors.get(feed.key)) <= now,
    );
    doubt(due);
    feeds.forEach(({key}) => heard.delete(key));
    if (due.some(({type}) => type === 'profile')) {
      doubt(logFeeds(link.store.userId));
    }
    await sideBySide(due, async feed => {
      try {
        const cursor = cursors.get(feed.key);
        pulled.set(feed.key, await pullFeed(link, feed, cursor, now));
      } catch (error) {
        unlessShareEnded(feed, error);
      }
    });
  };

  return {
    hear: (feed, version) => {
      heard.set(feed.key, version);
      return hasNews(feed);
    },
    doubt,
    pullDue,
  };
};
