import type {Span} from '../ride/ridingTime';
import {keptSpan, trimmed} from '../ride/trim';
import type {Samples} from '../samples';

const MIN_STRETCH_SEC = 10;

/** A part of a ride that a rider has chosen to look at. */
export type Stretch = {
  span: Span;
  /** Its riding, as a ride of its own. */
  samples: Samples;
  /** The second of the whole ride at which those samples start. */
  startT: number;
};

export const stretchOf = (samples: Samples, span: Span): Stretch => ({
  span,
  samples: trimmed(samples, span),
  startT: keptSpan(samples, span).fromT,
});

/** The span between two seconds in either order, inside `view` and long enough to have figures. */
export const spanBetween = (oneT: number, otherT: number, view: Span): Span => {
  const fromT = Math.max(
    view.fromT,
    Math.min(oneT, otherT, view.toT - MIN_STRETCH_SEC),
  );
  const toT = Math.max(oneT, otherT, fromT + MIN_STRETCH_SEC);
  return {fromT, toT: Math.min(view.toT, toT)};
};

/** The whole second that lies a share of the way through a span. */
export const secondIn = ({fromT, toT}: Span, share: number): number =>
  Math.round(fromT + (toT - fromT) * share);
