import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {LineChart} from 'react-native-chart-kit/v2';
import {extent} from 'simple-statistics';
import {dateOf} from '../../training/days';
import type {Day} from '../../training/days';
import ChartBox from './ChartBox';
import {chartTheme} from './chartTheme';

type Props = {
  /** Oldest first, and one to a day. */
  points: {day: Day; value: number}[];
  /** What the values are, shown with a tapped point. */
  name: string;
  showValue: (value: number) => string;
  /** The chart in words, for a screen reader. */
  summary: string;
};

const HEIGHT = 180;
/** The axis reaches this share beyond the values, so that a tiny change looks tiny. */
const MARGIN = 0.04;

const axisFor = (
  points: Props['points'],
): {min: number; max: number; nice: true} => {
  const [low, high] = extent(points.map(({value}) => value));
  return {min: low * (1 - MARGIN), max: high * (1 + MARGIN), nice: true};
};

const TrendChart = ({
  points,
  name,
  showValue,
  summary,
}: Props): ReactElement => (
  <ChartBox height={HEIGHT}>
    {width => (
      <LineChart
        data={points.map(({day, value}) => ({date: dateOf(day), value}))}
        xKey="date"
        series={[{yKey: 'value', label: name, strokeWidth: 2}]}
        width={width}
        height={HEIGHT}
        theme={chartTheme}
        yDomain={axisFor(points)}
        dots={{radius: 2.5, fill: 'series'}}
        showHorizontalGridLines
        labelStrategy="skip"
        formatXLabel={date => format(date, 'd MMM')}
        formatYLabel={showValue}
        interaction="tap"
        tooltip
        accessibilityLabel={summary}
      />
    )}
  </ChartBox>
);

export default TrendChart;
