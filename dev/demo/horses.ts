import {subWeeks} from 'date-fns';
import {randomUUID} from 'node:crypto';
import {blankHorse} from '../../src/training/records/horse';
import type {Horse} from '../../src/training/records/horse';
import type {HorseLog} from '../server/documents';
import {goalsOf, plansOf} from './intentions';
import type {GoalSketch} from './intentions';
import {
  DRESSAGE_HORSE,
  ENDURANCE_HORSE,
  EVENTER,
  SHOW_JUMPER,
} from './programmes';
import {sessionsOf} from './season';
import type {Season} from './season';

export type DemoHorse = Omit<Season, 'horse' | 'now'> & {
  details: Partial<Horse>;
  goals: GoalSketch[];
};

export const OWN_HORSES: DemoHorse[] = [
  {
    details: {
      name: 'Storm',
      breed: 'Irish Sport Horse',
      birthYear: 2017,
      mainDiscipline: 'eventing',
    },
    programme: EVENTER,
    weeks: 24,
    hour: 7,
    seed: 0,
    goals: [
      {type: 'hoursPerWeek', target: 4.75, period: 'week', from: -56},
      {
        type: 'sessionsPerWeek',
        target: 3,
        period: 'week',
        discipline: 'dressage',
        from: -84,
      },
      {
        type: 'aspectScore',
        target: 3.5,
        period: 'total',
        aspect: 'straightness',
        from: -28,
        until: 60,
      },
      {type: 'distanceKm', target: 400, period: 'total', from: -168},
      {
        type: 'distanceKm',
        target: 200,
        period: 'total',
        discipline: 'hacking',
        from: -120,
        until: -30,
      },
      {
        type: 'sessionsPerWeek',
        target: 4,
        period: 'week',
        archived: true,
        from: -168,
      },
    ],
  },
  {
    details: {
      name: 'Juniper',
      breed: 'Arabian',
      birthYear: 2015,
      mainDiscipline: 'endurance',
    },
    programme: ENDURANCE_HORSE,
    weeks: 14,
    hour: 11,
    seed: 1,
    goals: [
      {type: 'distanceKm', target: 220, period: 'month', from: -90},
      {
        type: 'distanceKm',
        target: 1000,
        period: 'total',
        discipline: 'endurance',
        from: -98,
        until: 70,
      },
    ],
  },
];

const PUPILS_SPORTS = [
  ['dressage', DRESSAGE_HORSE],
  ['jumping', SHOW_JUMPER],
  ['eventing', EVENTER],
] as const;

export const PUPILS_HORSES: DemoHorse[] = [
  'Biscuit',
  'Comet',
  'Dancer',
  'Ember',
  'Fern',
  'Gatsby',
  'Hazel',
  'Indigo',
  'Maple',
  'Pepper',
  'Whispering Willow of the Western Downs',
].map((name, index) => {
  const [mainDiscipline, programme] =
    PUPILS_SPORTS[index % PUPILS_SPORTS.length];
  return {
    details: {name, mainDiscipline, birthYear: 2010 + index},
    programme,
    weeks: 3,
    hour: 7 + index,
    seed: index + 2,
    goals: [{type: 'sessionsPerWeek', target: 4, period: 'week', from: -21}],
  };
});

export const logOf = (
  {details, goals, ...training}: DemoHorse,
  ownerId: string,
  now: number,
): HorseLog => {
  const createdAt = subWeeks(now, training.weeks).getTime();
  const horse = {
    ...blankHorse(randomUUID(), createdAt),
    ...details,
    ownerId,
    updatedAt: now,
  };
  const season = {...training, horse, now};
  const sessions = sessionsOf(season);
  return {
    horse,
    sessions,
    goals: goalsOf(season, goals),
    plans: plansOf(season, sessions),
  };
};
