import {scaleLinear} from 'd3-scale';
import type {ScaleLinear} from 'd3-scale';
import {extent, max} from 'simple-statistics';
import {valuesOf} from '../../../training/analysis/traces';
import type {Trace, Traces} from '../../../training/analysis/traces';
import {showDuration, showStopwatch} from '../../../training/readouts';
import type {Units} from '../../../training/records/profile';
import type {Span} from '../../../training/ride/ridingTime';
import {fromKmh, toKmh} from '../../../training/units';

export const CHART_HEIGHT = 176;
export const PLOT = {top: 8, bottom: CHART_HEIGHT - 22};
/** Both value axes have this many intervals, so that they share their grid lines. */
const INTERVALS = 4;
const AXIS_WIDTH = {heart: 28, speed: 22, none: 6};

const PULSE_STEPS = [10, 20, 30, 40, 50, 60, 70];
const SPEED_STEPS = [1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20];
const TIME_STEPS = [
  ...[5, 10, 15, 30],
  ...[1, 2, 5, 10, 15, 20, 30].map(minutes => minutes * 60),
  ...[1, 2, 3, 4, 6, 12, 24, 48, 168].map(hours => hours * 3600),
];

export type Scale = ScaleLinear<number, number>;

export type RideScales = {
  x: Scale;
  heartY: Scale;
  /** From km/h, whatever the labels' unit. */
  speedY: Scale;
  levels: {y: number; bpm: number; speed: number}[];
  times: {x: number; label: string}[];
};

const stepFor = (steps: number[], range: number): number =>
  steps.find(step => step * INTERVALS >= range) ?? Math.ceil(range / INTERVALS);

const pulseAxis = (heart: Trace): {floor: number; step: number} => {
  const [low, high] = heart.length > 0 ? extent(valuesOf(heart)) : [0, 0];
  const floor = Math.floor((low - 1) / 10) * 10;
  return {floor, step: stepFor(PULSE_STEPS, high - floor)};
};

const timeTicks = ({fromT, toT}: Span, x: Scale): RideScales['times'] => {
  const roomFor = (step: number): number =>
    toT > 3600 && step < 3600 ? 66 : 48;
  const step =
    TIME_STEPS.find(each => x(fromT + each) - x(fromT) >= roomFor(each)) ?? toT;
  const show = step < 60 ? showStopwatch : showDuration;
  const ticks = [];
  for (let t = Math.ceil(fromT / step) * step; t <= toT; t += step) {
    ticks.push({x: x(t), label: t === 0 ? '0' : show(t)});
  }
  return ticks;
};

export const rideScales = (
  {span, heart, speed}: Traces,
  units: Units,
  width: number,
): RideScales => {
  const x = scaleLinear(
    [span.fromT, span.toT],
    [
      heart.length > 0 ? AXIS_WIDTH.heart : AXIS_WIDTH.none,
      width - (speed.length > 0 ? AXIS_WIDTH.speed : AXIS_WIDTH.none),
    ],
  ).clamp(true);
  const upward = (from: number, to: number): Scale =>
    scaleLinear([from, to], [PLOT.bottom, PLOT.top]);
  const pulse = pulseAxis(heart);
  const speedStep = stepFor(
    SPEED_STEPS,
    fromKmh(max([0, ...valuesOf(speed)]), units),
  );
  const levelY = upward(0, INTERVALS);
  return {
    x,
    heartY: upward(pulse.floor, pulse.floor + pulse.step * INTERVALS),
    speedY: upward(0, toKmh(speedStep * INTERVALS, units)),
    levels: Array.from({length: INTERVALS + 1}, (_, level) => ({
      y: levelY(level),
      bpm: pulse.floor + pulse.step * level,
      speed: speedStep * level,
    })),
    times: timeTicks(span, x),
  };
};
