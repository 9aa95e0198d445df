import {heartFigures} from '../ride/heart';
import {indexAt, ridingSeconds, ridingSpans} from '../ride/ridingTime';
import type {Span} from '../ride/ridingTime';
import type {Samples, TrackPoint} from '../samples';
import {measuredSeconds} from '../zones';

const lasts = ({fromT, toT}: Span): boolean => toT > fromT;

/** From Start to the end of the recovery. */
export const wholeSpanOf = ({finishT, heart}: Samples): Span => ({
  fromT: 0,
  toT: Math.max(finishT, heart.at(-1)?.t ?? 0),
});

/** The riding between the pauses. */
export const loopsOf = (samples: Samples): Span[] =>
  ridingSpans(samples).filter(lasts);

/** What lies of each span inside another. */
export const partsInside = (spans: Span[], outer: Span): Span[] =>
  spans
    .map(({fromT, toT}) => ({
      fromT: Math.max(fromT, outer.fromT),
      toT: Math.min(toT, outer.toT),
    }))
    .filter(lasts);

/** The ride as if it had been paused up to a span and finished at its end. No sample is copied. */
export const riddenOnlyIn = (samples: Samples, span: Span): Samples => ({
  ...samples,
  finishT: span.toT,
  pauses: [{fromT: 0, toT: span.fromT}, ...partsInside(samples.pauses, span)],
});

/** The average pulse while riding in a span. Null when under half of that time was measured. */
export const meanPulseIn = (samples: Samples, span: Span): number | null => {
  const part = riddenOnlyIn(samples, span);
  const {avgHr, bpmSeconds} = heartFigures(part);
  return measuredSeconds(bpmSeconds) * 2 >= ridingSeconds(part) ? avgHr : null;
};

/** The distance counted up to the last fix at or before a whole second. */
export const distanceBy = (track: TrackPoint[], t: number): number =>
  track[indexAt(track, t + 1) - 1]?.distanceM ?? 0;
