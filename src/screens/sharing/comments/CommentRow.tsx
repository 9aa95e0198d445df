import type {ReactElement} from 'react';
import AppText from '../../../components/AppText';
import UnreadTag from '../../../components/badges/UnreadTag';
import UnsyncedTag from '../../../components/badges/UnsyncedTag';
import Row from '../../../components/Row';
import {useToday} from '../../../contexts/TodayContext';
import type {StoredComment} from '../../../store/comments';
import {showMoment} from '../../../training/readouts';
import PersonDisc from '../PersonDisc';

type Props = {
  comment: StoredComment;
  /** For lists that mix horses. */
  horseName?: string;
  onPress?: () => void;
};

const CommentRow = ({comment, horseName, onPress}: Props): ReactElement => (
  <Row
    leading={<PersonDisc name={comment.authorName} />}
    title={comment.authorName}
    detail={[horseName, showMoment(comment.createdAt, useToday())]
      .filter(Boolean)
      .join(' · ')}
    onPress={onPress}>
    <AppText numberOfLines={onPress && 3} selectable={!onPress}>
      {comment.text}
    </AppText>
    {comment.unread && <UnreadTag />}
    {comment.unsynced && <UnsyncedTag />}
  </Row>
);

export default CommentRow;
