import {millisecondsInWeek} from 'date-fns/constants';
import {showCount} from './readouts';

/** How far back the feed and the unread marks reach. */
export const NEWS_WEEKS = 4;

export const newsSince = (now: number): number =>
  now - NEWS_WEEKS * millisecondsInWeek;

/** What has not been read of a session: the session itself, a comment on it, or nothing. */
export type Unread = 'session' | 'comment' | null;

export type UnreadCounts = {sessions: number; comments: number};

/** "2 new sessions, 1 new comment". Empty when all is read. */
export const showUnread = ({sessions, comments}: UnreadCounts): string =>
  [
    sessions > 0 && showCount(sessions, 'new session'),
    comments > 0 && showCount(comments, 'new comment'),
  ]
    .filter(Boolean)
    .join(', ');
