import type {ReactElement} from 'react';
import {v4 as uuid} from 'uuid';
import Button from '../../../components/Button';
import BoundTextField from '../../../components/form/BoundTextField';
import {useEntryForm} from '../../../components/form/useEntryForm';
import {useStore} from '../../../contexts/StoreContext';
import {addComment} from '../../../store/comments';
import {commentSchema} from '../../../training/records/comment';
import type {Session} from '../../../training/records/session';
import {useDraft} from '../../frame/useDraft';
import {useLeaveGuard} from '../../frame/useLeaveGuard';
import {useDisplayName} from '../useDisplayName';

const SCHEMA = commentSchema.pick({text: true});
const DRAFTED = ['text'] as const;

const CommentForm = ({session}: {session: Session}): ReactElement => {
  const store = useStore();
  const {needName, nameDialog} = useDisplayName();
  const form = useEntryForm({text: ''}, SCHEMA);
  const forget = useDraft(`comment/${session.id}`, form, DRAFTED);
  useLeaveGuard(form.edited, forget);

  const send = form.handleSubmit(async ({text}) => {
    const authorName = await needName();
    if (authorName !== null) {
      await store.write(db =>
        addComment(db, session, {id: uuid(), text, authorName}),
      );
      form.reset({text: ''}, {keepDirtyValues: false, keepDirty: false});
      forget();
    }
  });

  return (
    <>
      <BoundTextField
        control={form.control}
        name="text"
        label="Add a comment"
        multiline
      />
      <Button label="Send comment" icon="send" tone="teal" onPress={send} />
      {nameDialog}
    </>
  );
};

export default CommentForm;
