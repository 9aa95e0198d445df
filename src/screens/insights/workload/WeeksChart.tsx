import {format} from 'date-fns/format';
import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import BarsChart from '../../../components/charts/BarsChart';
import Pager from '../../../components/choices/Pager';
import {useToday} from '../../../contexts/TodayContext';
import {colors, shades} from '../../../theme';
import {dateOf} from '../../../training/days';
import type {WorkWeek} from '../../../training/insights/workload';
import {showDayRange} from '../../../training/readouts';

type Props = {
  name: string;
  weeks: WorkWeek[];
  amountOf: (week: WorkWeek) => number;
  showValue: (value: number) => string;
  /** The figures of the chosen week. */
  children: (week: WorkWeek) => ReactNode;
};

/** A bar for each week. One is chosen by a tap, or by the arrows, since a bar is too thin for gloves. */
const WeeksChart = ({
  name,
  weeks,
  amountOf,
  showValue,
  children,
}: Props): ReactElement => {
  const today = useToday();
  const latest = weeks.length - 1;
  const [index, setIndex] = useState(latest);
  const values = weeks.map(amountOf);
  return (
    <>
      <BarsChart
        bars={weeks.map((week, place) => ({
          label: format(dateOf(week.from), 'd MMM'),
          value: values[place],
          color: place === index ? colors.navy : shades[2],
        }))}
        name={name}
        showValue={showValue}
        summary={`${name} in each of the last ${weeks.length} weeks, oldest first: ${values.map(showValue).join(', ')}.`}
        choice={{index, onChange: setIndex}}
      />
      <Pager
        title={
          index === latest ? 'This week' : showDayRange(weeks[index], today)
        }
        variant="strong"
        unit="week"
        atStart={index === 0}
        atEnd={index === latest}
        onStep={step => setIndex(index + step)}
      />
      {children(weeks[index])}
    </>
  );
};

export default WeeksChart;
