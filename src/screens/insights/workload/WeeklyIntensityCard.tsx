import {useState} from 'react';
import type {ReactElement} from 'react';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import type {Option} from '../../../components/choices/options';
import Segments from '../../../components/choices/Segments';
import FigureGrid from '../../../components/figures/FigureGrid';
import type {WorkWeek} from '../../../training/insights/workload';
import {NO_FIGURE} from '../../../training/readouts';
import {showNumber} from '../../../training/typedNumbers';
import type {Intensity} from '../../../training/zones';
import WeeksChart from './WeeksChart';

type Scale = Intensity['scale'];

const OPTIONS: Option<Scale>[] = [
  {value: 'heartRate', label: 'By heart rate'},
  {value: 'effort', label: 'By effort'},
];

const SCALES: Record<Scale, {name: string; method: string}> = {
  heartRate: {
    name: 'Heart rate score',
    method:
      'Minutes × zone, for sessions with heart rate for at least half their time.',
  },
  effort: {
    name: 'Effort score',
    method: 'Minutes × effort ÷ 2, for sessions with little or no heart rate.',
  },
};

const WeeklyIntensityCard = ({weeks}: {weeks: WorkWeek[]}): ReactElement => {
  const [chosen, choose] = useState<Scale>();
  const latest = weeks.filter(week => week.sessions > 0).at(-1);
  const scale =
    chosen ?? (latest?.intensity.heartRate.sessions ? 'heartRate' : 'effort');
  const {name, method} = SCALES[scale];
  return (
    <Card title="Intensity" tinted>
      <Segments
        label="Intensity scale"
        options={OPTIONS}
        value={scale}
        onChange={choose}
      />
      <WeeksChart
        name={name}
        weeks={weeks}
        amountOf={week => Math.round(week.intensity[scale].score)}
        showValue={score => showNumber(score)}>
        {week => {
          const {score, sessions} = week.intensity[scale];
          return (
            <FigureGrid
              figures={[
                {
                  label: name,
                  value: sessions > 0 ? showNumber(score, 0) : NO_FIGURE,
                },
                {
                  label: 'Sessions on this scale',
                  value: `${sessions} of ${week.sessions}`,
                },
              ]}
            />
          );
        }}
      </WeeksChart>
      <AppText variant="small">{`${method} The two scales differ, so they are never added.`}</AppText>
    </Card>
  );
};

export default WeeklyIntensityCard;
