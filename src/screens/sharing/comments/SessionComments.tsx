import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import AppText from '../../../components/AppText';
import {showProblem} from '../../../components/feedback/notices';
import Section from '../../../components/Section';
import {useStable} from '../../../contexts/StableContext';
import {useStore} from '../../../contexts/StoreContext';
import {useLiveQuery} from '../../../contexts/useLiveQuery';
import {getSessionComments} from '../../../store/comments';
import type {StoredSession} from '../../../store/sessions';
import {markRead} from '../../../store/unread';
import CommentForm from './CommentForm';
import CommentRow from './CommentRow';

/** A session's comments. Showing them marks them and the session as read. */
const SessionComments = ({session}: {session: StoredSession}): ReactNode => {
  const store = useStore();
  const focused = useIsFocused();
  const horse = useStable().horses.find(({id}) => id === session.horseId);
  const comments = useLiveQuery(getSessionComments, session.id);
  const [readJustNow, setReadJustNow] = useState<string[]>([]);

  useEffect(() => {
    const unread = [
      ...(session.unread === 'session' ? [session] : []),
      ...(comments?.filter(comment => comment.unread) ?? []),
    ];
    if (focused && unread.length > 0) {
      setReadJustNow(earlier => [...earlier, ...unread.map(({id}) => id)]);
      store.write(db => markRead(db, unread)).catch(showProblem);
    }
  }, [store, focused, session, comments]);

  const mayComment = horse?.access === 'write' || horse?.access === 'view';
  if (!comments || (comments.length === 0 && !mayComment)) {
    return null;
  }
  return (
    <Section title="Comments">
      {comments.length === 0 && (
        <AppText variant="small">
          No comments yet. Everyone who shares this log can read and add them.
        </AppText>
      )}
      {comments.map(comment => (
        <CommentRow
          key={comment.id}
          comment={{...comment, unread: readJustNow.includes(comment.id)}}
        />
      ))}
      {mayComment && <CommentForm session={session} />}
    </Section>
  );
};

export default SessionComments;
