import {useMemo} from 'react';
import type {ReactElement} from 'react';
import AppText from '../../../components/AppText';
import FigureGrid from '../../../components/figures/FigureGrid';
import {
  MAX_REACH_BPM,
  MIN_PULSE_SPAN_BPM,
  MIN_SPEED_SPAN_KMH,
  MIN_STRETCHES,
  speedAtPulse,
} from '../../../training/analysis/speedAtPulse';
import type {Shortfall} from '../../../training/analysis/speedAtPulse';
import {steadyStretchesOf} from '../../../training/analysis/steadyStretches';
import {showSpeed} from '../../../training/readouts';
import type {ShownRide} from '../Shown';

/** A ride's V140 and V200, and what the first missing one lacks. */
const PulseSpeeds = ({samples, units}: ShownRide): ReactElement => {
  const stretches = useMemo(() => steadyStretchesOf(samples), [samples]);
  const results = [140, 200].map(bpm => ({
    bpm,
    ...speedAtPulse(stretches, bpm),
  }));
  const missing = results.find(result => result.kmh === null);

  const need = (shortfall: Shortfall, bpm: number): string =>
    ({
      fewStretches: `${MIN_STRETCHES} stretches of over 2 minutes at a steady speed, with heart rate. This ride has ${stretches.length}`,
      narrowSpeeds: `steady stretches at least ${showSpeed(MIN_SPEED_SPAN_KMH, units)} apart in speed`,
      narrowPulses: `steady stretches at least ${MIN_PULSE_SPAN_BPM} bpm apart in pulse`,
      poorFit: 'a pulse that rises evenly with speed, which this ride lacks',
      outOfReach: `steady work that comes within ${MAX_REACH_BPM} bpm of ${bpm}`,
    })[shortfall];

  return (
    <>
      <FigureGrid
        figures={results.map(({bpm, kmh}) => ({
          label: `V${bpm}`,
          value: showSpeed(kmh, units),
        }))}
      />
      <AppText variant="small">
        These are the speeds at 140 and 200 bpm, read from the ride's steady
        stretches.
      </AppText>
      {missing && (
        <AppText variant="small">
          {`V${missing.bpm} needs ${need(missing.shortfall, missing.bpm)}.`}
        </AppText>
      )}
    </>
  );
};

export default PulseSpeeds;
