export const DISCIPLINES = [
  'dressage',
  'endurance',
  'jumping',
  'eventing',
  'hacking',
] as const;
export type Discipline = (typeof DISCIPLINES)[number];

export const ASPECTS_BY_DISCIPLINE = {
  dressage: ['rhythm', 'suppleness', 'contact', 'impulsion', 'straightness'],
  endurance: ['pace', 'recovery', 'soundness', 'hydration'],
  jumping: ['approach', 'rhythm', 'take-off', 'landing', 'rideability'],
  eventing: ['fitness', 'jumping', 'flatwork'],
  hacking: ['calmness', 'fitness', 'obedience'],
} as const;
export type Aspect = (typeof ASPECTS_BY_DISCIPLINE)[Discipline][number];

export const ASPECTS: readonly Aspect[] = [
  ...new Set(Object.values(ASPECTS_BY_DISCIPLINE).flat()),
];

/** The aspects that a discipline rates, or all of them with no discipline. */
export const aspectsOf = (discipline: Discipline | null): readonly Aspect[] =>
  discipline ? ASPECTS_BY_DISCIPLINE[discipline] : ASPECTS;

export const WORK_KINDS = [
  'ridden',
  'lesson',
  'lunge',
  'groundwork',
  'competition',
] as const;
export type WorkKind = (typeof WORK_KINDS)[number];

/** Courses in these disciplines are timed in metres a minute. */
export const usesMetresAMinute = (discipline: Discipline): boolean =>
  discipline === 'eventing' || discipline === 'jumping';
