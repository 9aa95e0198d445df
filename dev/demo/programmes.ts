import type {
  Aspect,
  Discipline,
  WorkKind,
} from '../../src/training/disciplines';
import type {Recording} from '../../src/training/recording';
import {conditioningRoute, enduranceRoute, hackRoute} from '../routes/routes';
import type {RouteOptions} from '../routes/simulateRoute';

/** A kind of session that comes round each week. */
export type Work = {
  discipline: Discipline;
  kind: WorkKind;
  minutes: number;
  effort: number;
  /** The note on its plan. */
  aim: string;
  /** The sessions' notes, taken in turn. */
  notes: string[];
  /** Without one, the session was logged by hand. */
  route?: (minutes: number, options: RouteOptions) => Recording;
};

export type Programme = {
  /** Monday to Sunday. Null is a day off. */
  week: (Work | null)[];
  /** An aspect's usual score at the season's start and at its end. The others stay middling. */
  scores: Partial<Record<Aspect, [number, number]>>;
  v140Kmh: [number, number];
};

const SCHOOLING: Work = {
  discipline: 'dressage',
  kind: 'ridden',
  minutes: 45,
  effort: 5,
  aim: 'Transitions and lateral work',
  notes: [
    'Stiff on the left rein at first. Much softer after leg-yields.',
    'Trot to canter on a 20 m circle. Stayed round in most of them.',
    '',
    'Rode through the test twice. Quarters still drift right on the centre line.',
    'Long and low for most of it. Lovely swing by the end.',
  ],
};

const JUMPING_LESSON: Work = {
  discipline: 'jumping',
  kind: 'lesson',
  minutes: 55,
  effort: 7,
  aim: 'Lesson: grids and related distances',
  notes: [
    'Bounce grid to an oxer. Wait for the last stride instead of pushing.',
    'A course at 90 cm. One rail, when I cut the corner to the double.',
    'Skinnies and angles. Honest every time, but drifts right in the air.',
    'Five strides, then six, down the same line. Six was hard.',
  ],
};

const LUNGING: Work = {
  discipline: 'dressage',
  kind: 'lunge',
  minutes: 30,
  effort: 3,
  aim: 'Lunge over poles',
  notes: [
    'Raised poles on both reins.',
    '',
    'Fresh in the wind. Kept it short.',
  ],
};

const CANTER_SETS: Work = {
  discipline: 'eventing',
  kind: 'ridden',
  minutes: 45,
  effort: 8,
  aim: 'Three canters of 4 min and a short gallop',
  notes: [
    'Good going. Still pulling in the third canter.',
    'Blew for a few minutes after the gallop, then settled.',
    'Held an even pace without being asked.',
  ],
  route: (_, options) => conditioningRoute(options),
};

const HACK: Work = {
  discipline: 'hacking',
  kind: 'ridden',
  minutes: 70,
  effort: 4,
  aim: 'An easy loop over the heath',
  notes: [
    'Past the cattle without a look. Walked home on the buckle.',
    'Spooked at a cyclist, then settled. Opened both gates from the saddle.',
    '',
    'In company. Happy in front and behind.',
  ],
  route: hackRoute,
};

const LONG_RIDE: Work = {
  discipline: 'endurance',
  kind: 'ridden',
  minutes: 140,
  effort: 7,
  aim: 'Long ride at a steady trot',
  notes: [
    'Drank at the ford and again at home. Legs cool and tight.',
    'Kept 14 km/h without nagging. Changed diagonal every kilometre.',
    'Deep going in the woods, so walked more than planned.',
  ],
  route: (minutes, options) => enduranceRoute(minutes / 60, options),
};

export const EVENTER: Programme = {
  week: [
    null,
    SCHOOLING,
    CANTER_SETS,
    LUNGING,
    SCHOOLING,
    JUMPING_LESSON,
    HACK,
  ],
  scores: {
    rhythm: [3.7, 5],
    calmness: [4, 4.6],
    fitness: [2.8, 4.2],
    straightness: [1.6, 3.1],
    'take-off': [3.6, 2],
  },
  v140Kmh: [19, 21.5],
};

export const ENDURANCE_HORSE: Programme = {
  week: [
    HACK,
    null,
    SCHOOLING,
    {...CANTER_SETS, discipline: 'endurance'},
    null,
    null,
    LONG_RIDE,
  ],
  scores: {
    soundness: [4.6, 4.8],
    recovery: [3.2, 4.8],
    hydration: [1.8, 3],
    contact: [2.2, 2.6],
  },
  v140Kmh: [21, 24],
};

export const SHOW_JUMPER: Programme = {
  ...EVENTER,
  week: [SCHOOLING, null, JUMPING_LESSON, null, LUNGING, HACK, null],
};

export const DRESSAGE_HORSE: Programme = {
  ...EVENTER,
  week: [
    null,
    SCHOOLING,
    null,
    {...SCHOOLING, kind: 'lesson'},
    null,
    SCHOOLING,
    HACK,
  ],
};
