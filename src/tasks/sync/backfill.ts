import {getCursors} from '../../store/sync/cursors';
import {unlessShareEnded} from './feeds';
import type {Feed} from './feeds';
import type {Link} from './Link';
import {pullOlderSessions} from './pullChanges';
import {sideBySide} from './sideBySide';

/** Pulls one more page of each log that is still arriving, and tells whether there was one. */
export const backfill = async (link: Link, feeds: Feed[]): Promise<boolean> => {
  const cursors = await link.store.read(getCursors);
  let advanced = false;
  await sideBySide(feeds, async feed => {
    const {key, source} = feed;
    const cursor = cursors.get(key);
    if (cursor?.backfill && 'latest' in source) {
      try {
        await pullOlderSessions(link, source.latest, cursor, cursor.backfill);
        advanced = true;
      } catch (error) {
        unlessShareEnded(feed, error);
      }
    }
  });
  return advanced;
};
