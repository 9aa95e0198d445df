import {useState} from 'react';
import type {ReactNode} from 'react';
import Banner from '../../../components/feedback/Banner';
import {useLiveQuery} from '../../../contexts/useLiveQuery';
import {getSessionComments} from '../../../store/comments';

type Props = {sessionId: string; onRead: () => void};

/** Heads a session that had an unread comment when it was opened, since comments lie far below. */
const NewCommentBanner = ({sessionId, onRead}: Props): ReactNode => {
  const comments = useLiveQuery(getSessionComments, sessionId);
  const [atOpening, setAtOpening] = useState(comments);
  if (comments && !atOpening) {
    setAtOpening(comments);
  }
  const first = atOpening?.find(comment => comment.unread);
  return (
    first && (
      <Banner
        tone="green"
        icon="comment-outline"
        message={`New comment from ${first.authorName}`}
        action={{label: 'Read', onPress: onRead}}
      />
    )
  );
};

export default NewCommentBanner;
