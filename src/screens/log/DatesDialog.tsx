import {useState} from 'react';
import type {ReactElement} from 'react';
import Button from '../../components/Button';
import Chips from '../../components/choices/Chips';
import Columns from '../../components/Columns';
import Dialog from '../../components/Dialog';
import MomentField from '../../components/form/MomentField';
import {useToday} from '../../contexts/TodayContext';
import {shiftDay} from '../../training/days';
import type {Day, DayRange} from '../../training/days';
import {faultOfDay} from '../../training/records/fields';

type Props = {
  value: DayRange | null;
  onChoose: (days: DayRange | null) => void;
};

const DatesDialog = ({value, onChoose}: Props): ReactElement => {
  const today = useToday();
  const [from, setFrom] = useState(value?.from ?? shiftDay(today, -29));
  const [to, setTo] = useState(value?.to ?? today);
  const fromFault = faultOfDay(from);
  const toFault =
    faultOfDay(to) ?? (to < from ? 'This is before the first day.' : undefined);

  return (
    <Dialog title="Dates" onClose={() => onChoose(value)}>
      <Chips<Day | null>
        label="Usual ranges"
        options={[
          {label: 'Any date', value: null},
          {label: 'Last 7 days', value: shiftDay(today, -6)},
          {label: 'Last 30 days', value: shiftDay(today, -29)},
          {label: 'Last 365 days', value: shiftDay(today, -364)},
        ]}
        value={value && (value.to === today ? value.from : '')}
        onChange={first => onChoose(first ? {from: first, to: today} : null)}
      />
      <Columns minWidth={140}>
        <MomentField
          mode="date"
          label="First day"
          value={from}
          onChange={setFrom}
          error={fromFault}
        />
        <MomentField
          mode="date"
          label="Last day"
          value={to}
          onChange={setTo}
          error={toFault}
        />
      </Columns>
      <Button
        label="Show these dates"
        disabled={Boolean(fromFault ?? toFault)}
        onPress={() => onChoose({from, to})}
      />
      <Button label="Cancel" look="outlined" onPress={() => onChoose(value)} />
    </Dialog>
  );
};

export default DatesDialog;
