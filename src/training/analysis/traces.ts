import {HEART_GAP_SEC} from '../ride/heart';
import {indexAt} from '../ride/ridingTime';
import type {Span} from '../ride/ridingTime';
import {shownSpeedAt} from '../ride/speed';
import type {Samples} from '../samples';
import {TRACK_GAP_SEC} from './legs';
import {loopsOf, partsInside, wholeSpanOf} from './spans';

export type Dot = {t: number; value: number};

/** A line against time, in the pieces that its gaps leave. */
export type Trace = Dot[][];

/** What a chart shows of one span of a ride. */
export type Traces = {
  span: Span;
  heart: Trace;
  /** In km/h. */
  speed: Trace;
  pauses: Span[];
  recovery: Span | null;
};

const COLUMNS = 120;

type Series = {
  items: readonly {t: number}[];
  valueAt: (index: number) => number;
  gapSec: number;
};

/** Keeps the ends of each piece and the lowest and highest sample of each column. */
const thinned = (
  {items, valueAt, gapSec}: Series,
  span: Span,
  columnSec: number,
): Trace => {
  const pieces: Trace = [];
  const end = indexAt(items, span.toT + 1);
  let next = indexAt(items, span.fromT);
  let kept = next < end ? [next] : [];
  while (next < end) {
    let lowest = next;
    let highest = next;
    let low = valueAt(next);
    let high = low;
    let lastT = items[next].t;
    const columnEnd = lastT + columnSec;
    for (next++; next < end; next++) {
      const {t} = items[next];
      if (t >= columnEnd || t - lastT > gapSec) {
        break;
      }
      lastT = t;
      const value = valueAt(next);
      if (value < low) {
        low = value;
        lowest = next;
      } else if (value > high) {
        high = value;
        highest = next;
      }
    }
    kept.push(Math.min(lowest, highest), Math.max(lowest, highest));
    if (next === end || items[next].t - lastT > gapSec) {
      const indexes = [...new Set([...kept, next - 1])];
      pieces.push(indexes.map(i => ({t: items[i].t, value: valueAt(i)})));
      kept = [next];
    }
  }
  return pieces;
};

/** A few hundred dots however long the span is, with every peak and gap. */
export const tracesOf = (samples: Samples, span: Span): Traces => {
  const {heart, track, pauses, finishT} = samples;
  const columnSec = (span.toT - span.fromT) / COLUMNS;
  const pulses: Series = {
    items: heart,
    valueAt: index => heart[index].bpm,
    gapSec: HEART_GAP_SEC,
  };
  const speeds: Series = {
    items: track,
    valueAt: index => shownSpeedAt(track, index),
    gapSec: TRACK_GAP_SEC,
  };
  const tracked = track.length > 1 ? partsInside(loopsOf(samples), span) : [];
  const afterFinish = {...wholeSpanOf(samples), fromT: finishT};
  return {
    span,
    heart: thinned(pulses, span, columnSec),
    speed: tracked.flatMap(loop => thinned(speeds, loop, columnSec)),
    pauses: partsInside(pauses, span),
    recovery: partsInside([afterFinish], span).at(0) ?? null,
  };
};

export const valuesOf = (trace: Trace): number[] =>
  trace.flat().map(({value}) => value);

/** How often the heart rate is missing outside the pauses. */
export const heartGapsIn = ({span, heart, pauses}: Traces): number => {
  const stops = [span.fromT, ...heart.map(piece => piece[piece.length - 1].t)];
  return stops.filter((fromT, index) => {
    const toT = heart[index]?.[0].t ?? span.toT;
    const missingSec = partsInside(pauses, {fromT, toT}).reduce(
      (left, pause) => left - (pause.toT - pause.fromT),
      toT - fromT,
    );
    return missingSec > HEART_GAP_SEC;
  }).length;
};
