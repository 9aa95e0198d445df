import type {ReactElement} from 'react';
import {colors} from '../../theme';
import {pulseBinsOf} from '../../training/analysis/pulseBins';
import {showBriefDuration, showPercent} from '../../training/readouts';
import type {BpmSeconds} from '../../training/records/session';
import {showNumber} from '../../training/typedNumbers';
import {
  measuredSeconds,
  showZoneRanges,
  zoneFloors,
  zoneSeconds,
} from '../../training/zones';
import type {ZoneBasis} from '../../training/zones';
import AppText from '../AppText';
import BarsChart from './BarsChart';
import ShareBars from './ShareBars';
import type {Part} from './ShareBars';

type Props = {
  bpmSeconds: BpmSeconds | null;
  /** All the riding time, with heart rate or without. */
  durationSec: number;
  basis: ZoneBasis;
};

const zoneParts = ({bpmSeconds, durationSec, basis}: Props): Part[] => {
  const ranges = showZoneRanges(zoneFloors(basis), 1);
  const timed = (amount: number): Pick<Part, 'amount' | 'figure'> => ({
    amount,
    figure: `${showBriefDuration(amount)} · ${showPercent(amount, durationSec)}`,
  });
  const unmeasured = Math.max(0, durationSec - measuredSeconds(bpmSeconds));
  return [
    ...zoneSeconds(bpmSeconds, basis).map((seconds, zone) => ({
      ...timed(seconds),
      label: `Z${zone + 1}`,
      note: `${ranges[zone]} bpm`,
    })),
    {...timed(unmeasured), label: 'No heart rate', color: colors.edge},
  ];
};

const PulseHistogram = ({
  bpmSeconds,
}: {
  bpmSeconds: BpmSeconds;
}): ReactElement => {
  const bins = pulseBinsOf(bpmSeconds);
  const words = bins
    .filter(({seconds}) => seconds > 0)
    .map(
      ({fromBpm, toBpm, seconds}) =>
        `${showBriefDuration(seconds)} at ${fromBpm} to ${toBpm} bpm`,
    );
  return (
    <>
      <AppText variant="label">Minutes at each heart rate (bpm)</AppText>
      <BarsChart
        bars={bins.map(({fromBpm, seconds}) => ({
          label: String(fromBpm),
          value: seconds / 60,
        }))}
        name="Minutes"
        showValue={minutes => showNumber(minutes, 1)}
        summary={`Time at each heart rate: ${words.join(', ')}.`}
      />
    </>
  );
};

/** Time in each zone and without heart rate, over a histogram of the pulse. It goes in a card. */
const ZoneBreakdown = (props: Props): ReactElement => (
  <>
    <ShareBars parts={zoneParts(props)} />
    {props.bpmSeconds && <PulseHistogram bpmSeconds={props.bpmSeconds} />}
  </>
);

export default ZoneBreakdown;
