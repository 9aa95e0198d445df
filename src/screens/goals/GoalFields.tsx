import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {disciplineFilters, optionsOf} from '../../components/choices/options';
import type {Option} from '../../components/choices/options';
import Segments from '../../components/choices/Segments';
import BoundTextField from '../../components/form/BoundTextField';
import Field from '../../components/form/Field';
import PickerField from '../../components/form/PickerField';
import TileField from '../../components/form/TileField';
import {useBound} from '../../components/form/useBound';
import {ASPECTS, aspectsOf, DISCIPLINES} from '../../training/disciplines';
import type {GoalChoices, GoalEntry} from '../../training/entries/goalEntry';
import {isPerWeek} from '../../training/records/goal';
import type {Goal, GoalPeriod, GoalType} from '../../training/records/goal';
import type {Units} from '../../training/records/profile';
import {GOAL_ICONS} from './goalIcons';

const TYPES: Option<GoalType>[] = [
  {value: 'sessionsPerWeek', label: 'Sessions'},
  {value: 'hoursPerWeek', label: 'Hours'},
  {value: 'distanceKm', label: 'Distance'},
  {value: 'aspectScore', label: 'Score'},
];

const PERIODS: Option<GoalPeriod>[] = [
  {value: 'week', label: 'Weekly'},
  {value: 'month', label: 'Monthly'},
  {value: 'total', label: 'Total'},
];

type Props = {
  control: Control<GoalEntry, unknown, Goal>;
  choices: GoalChoices;
  units: Units;
};

/** What the goal counts, and how much of it. */
const GoalFields = ({control, choices, units}: Props): ReactElement => {
  const {type, aspect} = choices;
  const aspectField = useBound(control, 'aspect');
  const periodField = useBound(control, 'period');
  const disciplines = DISCIPLINES.filter(
    discipline => aspect === null || aspectsOf(discipline).includes(aspect),
  );
  const targetUnits = {
    sessionsPerWeek: 'sessions a week',
    hoursPerWeek: 'hours a week',
    distanceKm: units,
    aspectScore: 'score from 1 to 5',
  };
  return (
    <>
      <TileField
        label="Type"
        options={TYPES}
        icons={GOAL_ICONS}
        {...useBound(control, 'type')}
      />
      {aspect && (
        <PickerField
          label="Aspect"
          options={optionsOf([...ASPECTS].sort())}
          {...aspectField}
          value={aspect}
        />
      )}
      <BoundTextField
        control={control}
        name="target"
        label={`Target (${targetUnits[type]})`}
        hint={
          aspect ? 'The mean rating over 8 weeks, as in Insights.' : undefined
        }
        inputMode={type === 'sessionsPerWeek' ? 'numeric' : 'decimal'}
      />
      {!isPerWeek(type) && (
        <Field label="Period">
          <Segments
            label="Period"
            options={PERIODS}
            value={choices.period}
            onChange={periodField.onChange}
          />
        </Field>
      )}
      <PickerField
        label="Discipline"
        options={disciplineFilters(disciplines)}
        {...useBound(control, 'discipline')}
        value={choices.discipline}
      />
    </>
  );
};

export default GoalFields;
