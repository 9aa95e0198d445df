import {scaleLinear} from 'd3-scale';
import type {ScaleLinear} from 'd3-scale';
import {extent, max} from 'simple-statistics';
import {valuesOf} from '../../../training/analysis/traces';
import type {Trace, Traces} from '../../../training/analysis/traces';
import {showDuration, showStopwatch} from '../../../training/readouts';
import type {Units} from '../../../training/records/profile';
import type {Span} from '../../../training/ride/ridingTime';
import {fromKmh, toKmh} from '../../../training/units';

export const CHART_HEIGHT = 204;
export const PLOT = {top: 8, bottom: CHART_HEIGHT - 22};
/** Both value axes have this many intervals, so that they share their grid lines. */
const INTERVALS = 4;
/** The pulse follows the speed, so its axis starts so many intervals up to keep the lines apart. */
const PULSE_LIFT = 3;
const AXIS_WIDTH = {heart: 28, speed: 22, none: 6};

const PULSE_STEPS = [10, 20, 30, 40, 50, 60, 70];
const SPEED_STEPS = [1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20];
const TIME_STEPS = [
  ...[5, 10, 15, 30],
  ...[1, 2, 5, 10, 15, 20, 30].map(minutes => minutes * 60),
  ...[1, 2, 3, 4, 6, 12, 24, 48, 168].map(hours => hours * 3600),
];

export type Scale = ScaleLinear<number, number>;

/** A label, and its place along its axis. */
export type Tick = {at: number; label: string};

export type RideScales = {
  x: Scale;
  heartY: Scale;
  /** From km/h, whatever the labels' unit. */
  speedY: Scale;
  pulses: Tick[];
  speeds: Tick[];
  times: Tick[];
};

const stepFor = (steps: number[], range: number): number =>
  steps.find(step => step * INTERVALS >= range) ?? Math.ceil(range / INTERVALS);

type Steps = {floor: number; step: number};

const pulseSteps = (heart: Trace): Steps => {
  const [low, high] = heart.length > 0 ? extent(valuesOf(heart)) : [0, 0];
  const floor = Math.floor((low - 1) / 10) * 10;
  return {floor, step: stepFor(PULSE_STEPS, high - floor)};
};

const speedSteps = (speed: Trace, units: Units): Steps => ({
  floor: 0,
  step: stepFor(SPEED_STEPS, fromKmh(max([0, ...valuesOf(speed)]), units)),
});

const valueTicks = ({floor, step}: Steps, y: Scale): Tick[] =>
  Array.from({length: INTERVALS + 1}, (_, level) => floor + step * level).map(
    value => ({at: y(value), label: String(value)}),
  );

const timeTicks = ({fromT, toT}: Span, x: Scale): Tick[] => {
  const roomFor = (step: number): number =>
    toT > 3600 && step < 3600 ? 66 : 48;
  const step =
    TIME_STEPS.find(each => x(fromT + each) - x(fromT) >= roomFor(each)) ?? toT;
  const show = step < 60 ? showStopwatch : showDuration;
  const ticks = [];
  for (let t = Math.ceil(fromT / step) * step; t <= toT; t += step) {
    ticks.push({at: x(t), label: t === 0 ? '0' : show(t)});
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
  const lift = heart.length > 0 && speed.length > 0 ? PULSE_LIFT : 0;
  const levelY = scaleLinear([0, INTERVALS + lift], [PLOT.bottom, PLOT.top]);
  const upFrom = (level: number, {floor, step}: Steps): Scale =>
    scaleLinear([floor, floor + step], [levelY(level), levelY(level + 1)]);
  const pulses = pulseSteps(heart);
  const speeds = speedSteps(speed, units);
  const heartY = upFrom(lift, pulses);
  const shownSpeedY = upFrom(0, speeds);
  return {
    x,
    heartY,
    speedY: shownSpeedY.copy().domain([0, toKmh(speeds.step, units)]),
    pulses: heart.length > 0 ? valueTicks(pulses, heartY) : [],
    speeds: speed.length > 0 ? valueTicks(speeds, shownSpeedY) : [],
    times: timeTicks(span, x),
  };
};
