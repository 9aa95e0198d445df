/** The medallions of a strength and of a development point. */
export const SIDE_LOOKS = {
  strength: {icon: 'star', tone: 'green', earned: true},
  developmentPoint: {icon: 'sprout', tone: 'amber'},
} as const;

export type Side = keyof typeof SIDE_LOOKS;
