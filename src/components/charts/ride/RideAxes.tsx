import type {ReactElement} from 'react';
import {G, Path, Text} from 'react-native-svg';
import {chartColors, colors} from '../../../theme';
import {chartFont} from '../chartTheme';
import {PLOT} from './rideScales';
import type {RideScales, Tick} from './rideScales';

type Props = {scales: RideScales; width: number};

const GAP = 5;
const HALF_LETTER = chartFont.fontSize * 0.27;

/** Moves a centred label just far enough to stay inside the chart. */
const keptInside = (x: number, label: string, width: number): number => {
  const half = label.length * HALF_LETTER;
  return Math.min(width - half, Math.max(half, x));
};

const valueLabels = (ticks: Tick[], x: number): ReactElement[] =>
  ticks.map(({at, label}) => (
    <Text key={label} x={x} y={at + 4}>
      {label}
    </Text>
  ));

const RideAxes = ({scales, width}: Props): ReactElement => {
  const {pulses, speeds, times} = scales;
  const [left, right] = scales.x.range();
  return (
    <G {...chartFont}>
      <Path
        d={[...pulses, ...speeds]
          .map(({at}) => `M${left},${at}H${right}`)
          .join('')}
        stroke={colors.edge}
        strokeOpacity={0.25}
      />
      <Path
        d={times.map(({at}) => `M${at},${PLOT.bottom}v${GAP}`).join('')}
        stroke={colors.edge}
      />
      <G fill={chartColors.heart} textAnchor="end">
        {valueLabels(pulses, left - GAP)}
      </G>
      <G fill={chartColors.speed}>{valueLabels(speeds, right + GAP)}</G>
      <G fill={colors.muted} textAnchor="middle">
        {times.map(({at, label}) => (
          <Text
            key={label}
            x={keptInside(at, label, width)}
            y={PLOT.bottom + 18}>
            {label}
          </Text>
        ))}
      </G>
    </G>
  );
};

export default RideAxes;
