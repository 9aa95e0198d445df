import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import BarsChart from '../../../components/charts/BarsChart';
import FigureGrid from '../../../components/figures/FigureGrid';
import type {FitnessRecords} from '../../../store/reports/fitness';
import {colors, shades} from '../../../theme';
import {
  daysOfHistory,
  LOAD_DAYS,
  loadOf,
} from '../../../training/analysis/load';
import type {Load} from '../../../training/analysis/load';
import {dateOf} from '../../../training/days';
import type {Day} from '../../../training/days';
import {showCount} from '../../../training/readouts';
import {showNumber} from '../../../training/typedNumbers';
import MissingData from './MissingData';

type Props = {records: FitnessRecords; today: Day};

const TITLE = 'Training load';

const showLoad = (score: number): string => showNumber(score, 0);

const comparison = ({latest, usual}: Load): string => {
  if (usual.score === 0) {
    return 'The 4 weeks before the last 7 days have no load to compare with.';
  }
  const percent = Math.round((latest.score / usual.score - 1) * 100);
  const gap = `${Math.abs(percent)}% ${percent > 0 ? 'above' : 'below'}`;
  return `Load in the last 7 days was ${percent === 0 ? 'level with' : gap} the average of the 4 weeks before.`;
};

const LoadCard = ({
  records: {recent, firstDay},
  today,
}: Props): ReactElement => {
  const load = loadOf(recent, firstDay, today);
  if (!load) {
    return (
      <Card title={TITLE}>
        <MissingData
          icon="weight"
          have={daysOfHistory(firstDay, today)}
          need={LOAD_DAYS}
          counted="days of history"
          hint="Load compares the last 7 days with the 4 weeks before. Keep logging sessions with their effort."
        />
      </Card>
    );
  }
  const {weeks, latest, usual, unscored} = load;
  return (
    <Card title={TITLE} tinted>
      <AppText>{comparison(load)}</AppText>
      {unscored > 0 && (
        <AppText variant="label" color={colors.amber}>
          {`This leaves out ${showCount(unscored, 'session')} with no effort.`}
        </AppText>
      )}
      <FigureGrid
        figures={[
          {label: 'Last 7 days', value: showLoad(latest.score)},
          {label: 'Usual week', value: showLoad(usual.score)},
          {label: 'Rest days', value: `${latest.restDays} of 7`},
        ]}
      />
      <BarsChart
        bars={weeks.map(week => ({
          label: format(dateOf(week.to), 'd MMM'),
          value: week.score,
          color: week === latest ? colors.navy : shades[2],
        }))}
        name="Load"
        showValue={showLoad}
        summary={`Load in five runs of 7 days, oldest first: ${weeks.map(({score}) => showLoad(score)).join(', ')}.`}
      />
      <AppText variant="small">
        {`Load is minutes × effort ÷ 2, for the 7 days up to each date. A rest day has no session; the usual week had ${showNumber(usual.restDays, 1)}.`}
      </AppText>
    </Card>
  );
};

export default LoadCard;
