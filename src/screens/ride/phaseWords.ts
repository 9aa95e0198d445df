import type {RidePhase} from '../../training/ride/ride';

export const PHASE_WORDS: Record<RidePhase, string> = {
  riding: 'Recording',
  paused: 'Paused',
  recovery: 'Recovery',
  review: 'Ride not saved',
};
