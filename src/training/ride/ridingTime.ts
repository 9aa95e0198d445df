import {indexReaching} from '../indexReaching';
import type {Pause, Samples} from '../samples';

/** From one second of a ride to another. */
export type Span = Pause;

type Timing = Pick<Samples, 'finishT' | 'pauses'>;

/** The stretches between Start, the pauses and Finish. */
export const ridingSpans = ({finishT, pauses}: Timing): Span[] =>
  [...pauses, {fromT: finishT}].map((pause, index) => ({
    fromT: index === 0 ? 0 : pauses[index - 1].toT,
    toT: pause.fromT,
  }));

export const ridingSeconds = ({finishT, pauses}: Timing): number =>
  pauses.reduce((left, {fromT, toT}) => left - (toT - fromT), finishT);

/** The index of the first item at or after a second, in a list in order of time. */
export const indexAt = (items: readonly {t: number}[], t: number): number =>
  indexReaching(items, 't', t);

/** The items of a span, both ends included. */
export const within = <T extends {t: number}>(
  items: readonly T[],
  {fromT, toT}: Span,
): T[] => items.slice(indexAt(items, fromT), indexAt(items, toT + 1));
