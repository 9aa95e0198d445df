import type {BpmSeconds} from '../records/session';

const MOST_BINS = 20;

/** Both ends are included. */
type PulseBin = {fromBpm: number; toBpm: number; seconds: number};

/** Time by pulse in steps of 5 bpm, or of 10 when the range is wide. */
export const pulseBinsOf = ({lowestBpm, seconds}: BpmSeconds): PulseBin[] => {
  const width = seconds.length <= 5 * MOST_BINS ? 5 : 10;
  const bins: PulseBin[] = [];
  seconds.forEach((time, offset) => {
    const fromBpm = Math.floor((lowestBpm + offset) / width) * width;
    if (bins.at(-1)?.fromBpm !== fromBpm) {
      bins.push({fromBpm, toBpm: fromBpm + width - 1, seconds: 0});
    }
    bins[bins.length - 1].seconds += time;
  });
  return bins;
};
