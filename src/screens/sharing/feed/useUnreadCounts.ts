import {useStable} from '../../../contexts/StableContext';
import {useLiveQuery} from '../../../contexts/useLiveQuery';
import {countUnread} from '../../../store/unread';
import type {UnreadCounts} from '../../../training/news';
import {readableHorseIds} from '../../../training/premium';

const NOTHING: UnreadCounts = {sessions: 0, comments: 0};

/** Across every horse that the account can read. */
export const useUnreadCounts = (): UnreadCounts =>
  useLiveQuery(countUnread, readableHorseIds(useStable().horses)) ?? NOTHING;
