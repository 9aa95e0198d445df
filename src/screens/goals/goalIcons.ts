import type {IconName} from '../../components/Icon';
import type {GoalType} from '../../training/records/goal';

export const GOAL_ICONS: Record<GoalType, IconName> = {
  sessionsPerWeek: 'horseshoe',
  hoursPerWeek: 'clock-outline',
  distanceKm: 'map-marker-distance',
  aspectScore: 'star-outline',
};
