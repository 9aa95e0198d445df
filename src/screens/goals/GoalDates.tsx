import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import CheckField from '../../components/form/CheckField';
import MomentField from '../../components/form/MomentField';
import {useBound} from '../../components/form/useBound';
import {shiftDay, weekOf} from '../../training/days';
import type {Day} from '../../training/days';
import type {GoalChoices, GoalEntry} from '../../training/entries/goalEntry';
import type {Goal} from '../../training/records/goal';

const USUAL_LENGTH_DAYS = 56;

type Props = {
  control: Control<GoalEntry, unknown, Goal>;
  choices: GoalChoices;
  today: Day;
};

const GoalDates = ({control, choices, today}: Props): ReactElement => {
  const deadline = useBound(control, 'deadline');
  const usualDeadline = weekOf(shiftDay(today, USUAL_LENGTH_DAYS)).to;
  return (
    <>
      <MomentField
        mode="date"
        label="Start date"
        hint={choices.aspect ? undefined : 'Sessions count from this day.'}
        {...useBound(control, 'startDay')}
        value={choices.startDay}
      />
      <CheckField
        label="Set a deadline"
        value={deadline.value !== null}
        onChange={wanted => deadline.onChange(wanted ? usualDeadline : null)}
      />
      {deadline.value !== null && (
        <MomentField
          mode="date"
          label="Deadline"
          hint="The whole of this day counts."
          {...deadline}
          value={deadline.value}
        />
      )}
    </>
  );
};

export default GoalDates;
