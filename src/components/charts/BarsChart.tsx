import type {ReactElement} from 'react';
import {BarChart} from 'react-native-chart-kit/v2';
import type {BarChartRenderBarProps} from 'react-native-chart-kit/v2';
import {Rect} from 'react-native-svg';
import ChartBox from './ChartBox';
import {chartFont, chartTheme} from './chartTheme';

/** No two bars of a chart share a label. */
type Bar = {label: string; value: number; color?: string};

type Props = {
  bars: Bar[];
  /** What the values are, shown with a tapped bar. */
  name: string;
  showValue: (value: number) => string;
  /** The chart in words, for a screen reader. */
  summary: string;
  /** For a caller that shows the tapped bar's figures itself. */
  choice?: {index: number; onChange: (index: number) => void};
};

const HEIGHT = 180;

const drawBar = ({
  bar: {key, x, y, width, height, raw},
  fill,
  radius,
}: BarChartRenderBarProps<Bar>): ReactElement => (
  <Rect
    key={key}
    {...{x, y, width, height}}
    rx={radius}
    fill={raw?.color ?? fill}
  />
);

const BarsChart = ({
  bars,
  name,
  showValue,
  summary,
  choice,
}: Props): ReactElement => (
  <ChartBox height={HEIGHT}>
    {width => (
      <BarChart
        data={bars}
        xKey="label"
        series={[{yKey: 'value', label: name}]}
        width={width}
        height={HEIGHT}
        theme={chartTheme}
        yDomain={bars.some(bar => bar.value > 0) ? undefined : [0, 1]}
        yTickCount={4}
        formatYLabel={showValue}
        barRadius={3}
        barWidthRatio={0.85}
        renderBar={drawBar}
        interaction={{
          mode: 'tap',
          onSelect: ({dataIndex}) => choice?.onChange(dataIndex),
        }}
        selectedBar={choice && {dataIndex: choice.index, seriesKey: 'value'}}
        tooltip={
          !choice && {fontFamily: chartFont.fontFamily, placement: 'top'}
        }
        accessibilityLabel={summary}
      />
    )}
  </ChartBox>
);

export default BarsChart;
