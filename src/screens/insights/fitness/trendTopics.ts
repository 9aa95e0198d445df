import type {IconName} from '../../../components/Icon';
import type {TrendFigure} from '../../../store/reports/fitness';
import {showPulse, showSpeed} from '../../../training/readouts';
import type {Units} from '../../../training/records/profile';
import {fromKmh, SPEED_UNIT} from '../../../training/units';

/** What a trend card follows, and its words. */
export type TrendTopic = {
  figure: TrendFigure;
  icon: IconName;
  title: string;
  /** Begins a sentence about the figure. */
  subject: string;
  meaning: string;
  /** The rides that count, in the plural. */
  counted: string;
  howToMeasure: string;
  unit: string;
  inUnit: (stored: number) => number;
  show: (stored: number) => string;
};

export const speedTopic = (bpm: 140 | 200, units: Units): TrendTopic => ({
  figure: `v${bpm}Kmh`,
  icon: 'speedometer',
  title: `Speed at ${bpm} bpm (V${bpm})`,
  subject: `V${bpm}`,
  meaning:
    'Higher means more speed for the same pulse. Ground, hills and heat move it too.',
  counted: `rides with a V${bpm}`,
  howToMeasure: `Record rides with a heart rate sensor, and hold three different speeds for over 2 minutes each, the fastest near ${bpm} bpm.`,
  unit: SPEED_UNIT[units],
  inUnit: kmh => fromKmh(kmh, units),
  show: kmh => showSpeed(kmh, units),
});

export const RECOVERY_TOPIC: TrendTopic = {
  figure: 'recoveryHr',
  icon: 'heart-pulse',
  title: 'Recovery after 10 minutes',
  subject: 'The pulse 10 minutes after Finish',
  meaning:
    'Lower means the pulse came further down. Harder work and heat raise it.',
  counted: 'rides with a recovery',
  howToMeasure:
    'Record rides with a heart rate sensor, and leave it on for the 10 minutes after Finish.',
  unit: 'bpm',
  inUnit: bpm => bpm,
  show: bpm => showPulse(Math.round(bpm)),
};
