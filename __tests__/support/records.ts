import {randomUUID} from 'node:crypto';
import {startingAt} from '../../src/training/days';
import {blankHorse} from '../../src/training/records/horse';
import {typedFigures} from '../../src/training/records/session';

const underHorse = () => ({
  id: randomUUID(),
  horseId: 'storm',
  ownerId: 'rider',
  updatedAt: 1,
});

export const aHorse = (changes = {}) => ({
  ...blankHorse('storm', 1),
  name: 'Storm',
  ownerId: 'rider',
  updatedAt: 1,
  ...changes,
});

/** A 45 min dressage session at 10:00 UTC on its `day`. */
export const aSession = ({day = '2026-09-14', ...changes} = {}) => ({
  ...underHorse(),
  ...typedFigures(2700, null),
  ...startingAt(Date.parse(`${day}T10:00:00Z`), 0),
  source: 'manual',
  discipline: 'dressage',
  kind: null,
  effort: 6,
  ratings: {},
  notes: '',
  samplesRevision: null,
  ...changes,
});

export const aGoal = (changes = {}) => ({
  ...underHorse(),
  type: 'sessionsPerWeek',
  target: 3,
  period: 'week',
  aspect: null,
  discipline: null,
  startDay: '2026-09-14',
  deadline: null,
  archived: false,
  ...changes,
});

export const aPlan = (changes = {}) => ({
  ...underHorse(),
  kind: 'training',
  day: '2026-09-14',
  discipline: 'dressage',
  plannedMin: 45,
  note: '',
  status: 'planned',
  sessionId: null,
  seriesId: null,
  ...changes,
});

export const aShare = (changes = {}) => ({
  ...underHorse(),
  id: 'storm_viewer',
  viewerId: 'viewer',
  status: 'active',
  code: null,
  expiresAt: null,
  paused: false,
  accessUntil: Date.parse('2100-01-01'),
  horseName: 'Storm',
  ownerName: 'Rider',
  viewerName: 'Viewer',
  createdAt: 1,
  ...changes,
});

export const aComment = (changes = {}) => ({
  ...underHorse(),
  sessionId: 'session',
  authorId: 'rider',
  authorName: 'Rider',
  text: 'Good rhythm today.',
  createdAt: 1,
  ...changes,
});
