import {useMemo} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {chartSummary} from '../../../training/analysis/chartSummary';
import type {Traces} from '../../../training/analysis/traces';
import type {Units} from '../../../training/records/profile';
import type {Span} from '../../../training/ride/ridingTime';
import RideDrawing from './RideDrawing';
import {rideScales} from './rideScales';
import type {RideScales} from './rideScales';
import ScrubArea from './ScrubArea';
import SpanMark from './SpanMark';

export type PlotProps = {
  units: Units;
  /** Views over the drawing, such as a cursor. */
  renderOverlay?: (scales: RideScales) => ReactNode;
  /** Framed, with the rest veiled. */
  marked?: Span | null;
  onTouch?: (t: number) => void;
  /** A sideways drag, from where it began to where it is. */
  onDrag?: (fromT: number, toT: number) => void;
};

type Props = PlotProps & {traces: Traces; width: number};

const RidePlot = ({
  traces,
  units,
  width,
  renderOverlay,
  marked,
  onTouch,
  onDrag,
}: Props): ReactElement => {
  const scales = useMemo(
    () => rideScales(traces, units, width),
    [traces, units, width],
  );
  const summary = useMemo(() => chartSummary(traces, units), [traces, units]);
  const secondAt = (x: number): number => Math.round(scales.x.invert(x));
  return (
    <View accessible role="img" aria-label={summary}>
      <RideDrawing traces={traces} scales={scales} width={width} />
      {marked && <SpanMark span={marked} x={scales.x} />}
      {renderOverlay?.(scales)}
      <ScrubArea
        onTouch={x => onTouch?.(secondAt(x))}
        onDrag={(fromX, toX) => onDrag?.(secondAt(fromX), secondAt(toX))}
      />
    </View>
  );
};

export default RidePlot;
