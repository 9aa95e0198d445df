import type {Recording} from '../../src/training/recording';
import {seededChance} from './chance';
import type {Chance} from './chance';
import {simulateRoute} from './simulateRoute';
import type {Leg, RouteOptions} from './simulateRoute';

const leg = (kmh: number, minutes: number): Leg => ({
  kmh,
  seconds: Math.round(minutes * 60),
});

/** Repeats a pattern of paces, never twice alike, for exactly so long. */
const varied = (pattern: Leg[], seconds: number, chance: Chance): Leg[] => {
  const legs: Leg[] = [];
  for (let left = Math.round(seconds); left > 0;) {
    const model = pattern[legs.length % pattern.length];
    const wanted = Math.ceil(model.seconds * chance.between(0.7, 1.3));
    legs.push({
      kmh: model.kmh * chance.between(0.92, 1.08),
      seconds: Math.min(left, wanted),
    });
    left -= wanted;
  }
  return legs;
};

/** 3 km in 20 minutes. */
export const steadyRoute = (options?: RouteOptions): Recording =>
  simulateRoute([leg(9, 20)], options);

const HACK = [
  leg(6, 9),
  leg(13, 5),
  leg(6, 3),
  leg(0, 1),
  leg(13, 3),
  leg(22, 2.5),
  leg(13, 1),
];

/** Walk, trot and canter, with halts at gates and a walk home. */
export const hackRoute = (minutes: number, options?: RouteOptions): Recording =>
  simulateRoute(
    [
      ...varied(HACK, minutes * 54, seededChance(options?.seed ?? 1)),
      leg(6, minutes / 10),
    ],
    options,
  );

/** 46 minutes: a warm-up, three ever faster canters and a gallop, and a walk to cool down. */
export const conditioningRoute = (options?: RouteOptions): Recording =>
  simulateRoute(
    [
      leg(6, 8),
      leg(13, 6),
      ...[19, 23, 26].flatMap(kmh => [leg(kmh, 4), leg(6, 3)]),
      leg(34, 2),
      leg(13, 3),
      leg(6, 6),
    ],
    options,
  );

const ENDURANCE = [leg(6, 3), leg(14, 12), leg(19, 5), leg(14, 8), leg(20, 3)];
const LONGEST_LOOP_HOURS = 2.5;
const VET_GATE: Leg = {...leg(0, 30), paused: true};

/** So many hours of riding, in loops with a 30 minute pause at a vet gate between them. */
export const enduranceRoute = (
  hours: number,
  options?: RouteOptions,
): Recording => {
  const chance = seededChance(options?.seed ?? 1);
  const loops = Math.ceil(hours / LONGEST_LOOP_HOURS);
  const legs = Array.from({length: loops}, () => [
    VET_GATE,
    ...varied(ENDURANCE, (hours * 3600) / loops, chance),
  ]);
  return simulateRoute(legs.flat().slice(1), options);
};

/** The routes that the dev panel offers. */
export const ROUTES = {
  steady: {label: '3 km in 20 min', make: () => steadyRoute()},
  hack: {label: 'A hack of 1 h', make: () => hackRoute(60)},
  conditioning: {label: 'A conditioning set', make: () => conditioningRoute()},
  endurance: {
    label: 'An endurance ride of 10 h',
    make: () => enduranceRoute(10),
  },
} satisfies Record<string, {label: string; make: () => Recording}>;
