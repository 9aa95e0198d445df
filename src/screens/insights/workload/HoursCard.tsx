import type {ReactElement} from 'react';
import Card from '../../../components/Card';
import FigureGrid from '../../../components/figures/FigureGrid';
import type {WorkWeek} from '../../../training/insights/workload';
import {showHours} from '../../../training/readouts';
import WeeksChart from './WeeksChart';

const HoursCard = ({weeks}: {weeks: WorkWeek[]}): ReactElement => (
  <Card title="Hours per week" tinted>
    <WeeksChart
      name="Training hours"
      weeks={weeks}
      amountOf={week => week.durationSec / 3600}
      showValue={hours => showHours(hours * 3600)}>
      {week => (
        <FigureGrid
          figures={[
            {label: 'Weekly total', value: showHours(week.durationSec)},
            {label: 'Sessions', value: String(week.sessions)},
          ]}
        />
      )}
    </WeeksChart>
  </Card>
);

export default HoursCard;
