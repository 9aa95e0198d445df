import type {ReactElement} from 'react';
import EmptyState from '../../../components/feedback/EmptyState';
import {useLiveQuery} from '../../../contexts/useLiveQuery';
import {getFeedComments} from '../../../store/comments';
import {NEWS_WEEKS} from '../../../training/news';
import CommentRow from '../comments/CommentRow';
import FeedList from './FeedList';
import type {FeedTabProps} from './FeedTab';

const FeedComments = ({
  horseIds,
  horseOf,
  onOpen,
}: FeedTabProps): ReactElement => (
  <FeedList
    horseIds={horseIds}
    items={useLiveQuery(getFeedComments, horseIds)}
    renderRow={comment => (
      <CommentRow
        comment={comment}
        horseName={horseOf(comment.horseId)?.name}
        onPress={() => onOpen(comment.sessionId)}
      />
    )}
    empty={
      <EmptyState
        icon="comment-outline"
        title="No recent comments"
        hint={`What others write in a shared log stays here for ${NEWS_WEEKS} weeks.`}
      />
    }
  />
);

export default FeedComments;
