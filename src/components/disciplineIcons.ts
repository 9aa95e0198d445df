import type {Discipline} from '../training/disciplines';
import type {IconName} from './Icon';

export const DISCIPLINE_ICONS: Record<Discipline, IconName> = {
  dressage: 'horse-human',
  endurance: 'map-marker-distance',
  jumping: 'fence',
  eventing: 'horse-variant-fast',
  hacking: 'forest',
};
