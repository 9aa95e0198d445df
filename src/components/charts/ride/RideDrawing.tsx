import {area, line} from 'd3-shape';
import {memo} from 'react';
import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {chartColors} from '../../../theme';
import type {Dot, Trace, Traces} from '../../../training/analysis/traces';
import type {Span} from '../../../training/ride/ridingTime';
import RideAxes from './RideAxes';
import {CHART_HEIGHT, PLOT} from './rideScales';
import type {RideScales, Scale} from './rideScales';

type Props = {traces: Traces; scales: RideScales; width: number};

const STROKE = {
  fill: 'none',
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
} as const;

const bandsPath = (spans: Span[], x: Scale): string =>
  spans
    .map(
      ({fromT, toT}) =>
        `M${x(fromT)},${PLOT.top}H${x(toT)}V${PLOT.bottom}H${x(fromT)}Z`,
    )
    .join('');

const linePath = (trace: Trace, x: Scale, y: Scale): string => {
  const shape = line<Dot>(
    dot => x(dot.t),
    dot => y(dot.value),
  ).digits(1);
  return trace.map(piece => shape(piece)).join('');
};

const areaPath = (trace: Trace, x: Scale, y: Scale): string => {
  const shape = area<Dot>(
    dot => x(dot.t),
    PLOT.bottom,
    dot => y(dot.value),
  ).digits(1);
  return trace.map(piece => shape(piece)).join('');
};

/** All of the chart that stays still while a cursor or a marked span moves. */
const RideDrawing = (props: Props): ReactElement => {
  const {heart, speed, pauses, recovery} = props.traces;
  const {x, heartY, speedY} = props.scales;
  return (
    <Svg width={props.width} height={CHART_HEIGHT}>
      {pauses.length > 0 && (
        <Path d={bandsPath(pauses, x)} fill={chartColors.pause} />
      )}
      {recovery && (
        <Path
          testID="recovery-band"
          d={bandsPath([recovery], x)}
          fill={chartColors.recovery}
        />
      )}
      <RideAxes scales={props.scales} width={props.width} />
      {speed.length > 0 && (
        <>
          <Path
            d={areaPath(speed, x, speedY)}
            fill={chartColors.speedArea}
            fillOpacity={0.5}
          />
          <Path
            {...STROKE}
            testID="speed-line"
            d={linePath(speed, x, speedY)}
            stroke={chartColors.speed}
            strokeWidth={1.2}
          />
        </>
      )}
      {heart.length > 0 && (
        <Path
          {...STROKE}
          testID="heart-line"
          d={linePath(heart, x, heartY)}
          stroke={chartColors.heart}
          strokeWidth={1.7}
        />
      )}
    </Svg>
  );
};

export default memo(RideDrawing);
