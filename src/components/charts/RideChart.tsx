import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {chartColors, space} from '../../theme';
import {wholeSpanOf} from '../../training/analysis/spans';
import {tracesOf} from '../../training/analysis/traces';
import type {Traces} from '../../training/analysis/traces';
import type {Span} from '../../training/ride/ridingTime';
import type {Samples} from '../../training/samples';
import ChartBox from './ChartBox';
import ColorKey from './ColorKey';
import type {KeyEntry} from './ColorKey';
import AxisTitles from './ride/AxisTitles';
import RidePlot from './ride/RidePlot';
import type {PlotProps} from './ride/RidePlot';
import {CHART_HEIGHT} from './ride/rideScales';

type Props = PlotProps & {
  samples: Samples;
  /** The part to show, in place of the whole ride. */
  zoom?: Span | null;
};

const bandsIn = ({pauses, recovery}: Traces): KeyEntry[] => [
  ...(pauses.length > 0 ? [{label: 'Pause', color: chartColors.pause}] : []),
  ...(recovery ? [{label: 'Recovery', color: chartColors.recovery}] : []),
];

/** Heart rate and speed against time, each on an axis of its own. */
const RideChart = ({samples, zoom, ...plot}: Props): ReactElement => {
  const traces = useMemo(
    () => tracesOf(samples, zoom ?? wholeSpanOf(samples)),
    [samples, zoom],
  );
  const bands = useMemo(() => bandsIn(traces), [traces]);
  return (
    <View style={styles.chart}>
      <AxisTitles traces={traces} units={plot.units} />
      <ChartBox height={CHART_HEIGHT}>
        {width => <RidePlot {...plot} traces={traces} width={width} />}
      </ChartBox>
      {bands.length > 0 && <ColorKey entries={bands} />}
    </View>
  );
};

const styles = StyleSheet.create({chart: {gap: space.xs}});

export default RideChart;
