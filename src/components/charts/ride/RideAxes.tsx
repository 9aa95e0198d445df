import type {ReactElement} from 'react';
import {G, Path, Text} from 'react-native-svg';
import {chartColors, colors} from '../../../theme';
import type {Traces} from '../../../training/analysis/traces';
import {chartFont} from '../chartTheme';
import {PLOT} from './rideScales';
import type {RideScales} from './rideScales';

type Props = {traces: Traces; scales: RideScales; width: number};

const GAP = 5;
const HALF_LETTER = chartFont.fontSize * 0.27;

/** Moves a centred label just far enough to stay inside the chart. */
const keptInside = (x: number, label: string, width: number): number => {
  const half = label.length * HALF_LETTER;
  return Math.min(width - half, Math.max(half, x));
};

const RideAxes = ({traces, scales, width}: Props): ReactElement => {
  const {levels, times} = scales;
  const [left, right] = scales.x.range();
  const labels = (key: 'bpm' | 'speed', x: number): ReactElement[] =>
    levels.map(level => (
      <Text key={level.y} x={x} y={level.y + 4}>
        {level[key]}
      </Text>
    ));
  return (
    <G {...chartFont}>
      <Path
        d={levels.map(({y}) => `M${left},${y}H${right}`).join('')}
        stroke={colors.edge}
        strokeOpacity={0.25}
      />
      <Path
        d={times.map(({x}) => `M${x},${PLOT.bottom}v${GAP}`).join('')}
        stroke={colors.edge}
      />
      <G fill={chartColors.heart} textAnchor="end">
        {traces.heart.length > 0 && labels('bpm', left - GAP)}
      </G>
      <G fill={chartColors.speed}>
        {traces.speed.length > 0 && labels('speed', right + GAP)}
      </G>
      <G fill={colors.muted} textAnchor="middle">
        {times.map(({x, label}) => (
          <Text key={x} x={keptInside(x, label, width)} y={PLOT.bottom + 18}>
            {label}
          </Text>
        ))}
      </G>
    </G>
  );
};

export default RideAxes;
