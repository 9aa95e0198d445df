import type {ReactElement} from 'react';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import type {PressHandler} from '../../components/usePress';
import {deleteGoal} from '../../store/goals';
import type {Goal} from '../../training/records/goal';
import DeleteButton from '../frame/DeleteButton';

type Props = {
  goal: Goal;
  /** Archives the goal, or restores an archived one. */
  onArchive: PressHandler;
  onDeleted: () => void;
};

const GoalRemoval = ({goal, onArchive, onDeleted}: Props): ReactElement => (
  <Columns minWidth={150}>
    <Button
      label={goal.archived ? 'Restore' : 'Archive'}
      icon={goal.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
      look="outlined"
      onPress={onArchive}
    />
    <DeleteButton
      label="Delete goal"
      title="Delete this goal?"
      message="Your sessions stay in the log. This cannot be undone."
      deletion={db => deleteGoal(db, goal)}
      onDeleted={onDeleted}
    />
  </Columns>
);

export default GoalRemoval;
