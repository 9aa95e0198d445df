import {extent, max} from 'simple-statistics';
import {showBriefDuration, showCount, showSpeed} from '../readouts';
import type {Units} from '../records/profile';
import type {Span} from '../ride/ridingTime';
import {heartGapsIn, valuesOf} from './traces';
import type {Traces} from './traces';

const showLength = ({fromT, toT}: Span): string =>
  showBriefDuration(toT - fromT);

const heartSentences = (traces: Traces): string[] => {
  const [low, high] = extent(valuesOf(traces.heart));
  const gaps = heartGapsIn(traces);
  return [
    low === high
      ? `Heart rate steady at ${low} bpm`
      : `Heart rate from ${low} to ${high} bpm`,
    gaps > 0 ? `${showCount(gaps, 'gap')} in heart rate` : '',
  ];
};

/** A ride's chart in words. */
export const chartSummary = (traces: Traces, units: Units): string => {
  const {span, heart, speed, pauses, recovery} = traces;
  const lines = [heart.length > 0 && 'heart rate', speed.length > 0 && 'speed'];
  const subject = lines.filter(Boolean).join(' and ') || 'no readings';
  return [
    `Chart of ${subject} over ${showLength(span)}`,
    ...(heart.length > 0 ? heartSentences(traces) : []),
    speed.length > 0 && `Speed up to ${showSpeed(max(valuesOf(speed)), units)}`,
    pauses.length > 0 && showCount(pauses.length, 'pause'),
    recovery && `${showLength(recovery)} of recovery`,
  ]
    .filter(Boolean)
    .map(sentence => `${sentence}.`)
    .join(' ');
};
