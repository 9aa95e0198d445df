import type {ReactElement} from 'react';
import FigureGrid from '../../components/figures/FigureGrid';
import {
  NO_FIGURE,
  showDistance,
  showDuration,
  showPulse,
  showSpeed,
} from '../../training/readouts';
import type {Units} from '../../training/records/profile';
import type {Figures} from '../../training/records/session';

type Props = {figures: Figures; units: Units};

/** The main figures that a ride has. */
const RideSummary = ({figures, units}: Props): ReactElement => (
  <FigureGrid
    figures={Object.entries({
      Duration: showDuration(figures.durationSec),
      Distance: showDistance(figures.distanceM, units),
      'Average speed': showSpeed(figures.avgSpeedKmh, units),
      'Top speed': showSpeed(figures.maxSpeedKmh, units),
      'Average pulse': showPulse(figures.avgHr),
      'After 10 min': showPulse(figures.recoveryHr),
    })
      .map(([label, value]) => ({label, value}))
      .filter(({value}) => value !== NO_FIGURE)}
  />
);

export default RideSummary;
