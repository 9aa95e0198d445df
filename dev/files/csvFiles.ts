import Papa from 'papaparse';
import {DISCIPLINES} from '../../src/training/disciplines';
import {seededChance} from '../routes/chance';

const HEADINGS = [
  'Date',
  'Start time',
  'Discipline',
  'Duration (min)',
  'Distance (km)',
  'Effort',
  'Notes',
];
const NOTES = ['', 'Café lane, then 20 m circles', 'Calm in the wind', ''];
const LAST_START = Date.UTC(2026, 8, 12, 16);
const HOURS_APART = 5;

/** A typed log of so many sessions, no two at the same time. */
export const csvOf = (rows: number, seed: number = 1): string => {
  const chance = seededChance(seed);
  const data = Array.from({length: rows}, (_, index) => {
    const start = new Date(
      LAST_START - (rows - 1 - index) * HOURS_APART * 3_600_000,
    ).toISOString();
    return [
      start.slice(0, 10),
      start.slice(11, 16),
      DISCIPLINES[index % DISCIPLINES.length],
      chance.between(20, 120).toFixed(0),
      index % 2 === 0 ? '' : chance.between(3, 12).toFixed(1),
      chance.between(1, 10).toFixed(0),
      NOTES[index % NOTES.length],
    ];
  });
  return `${Papa.unparse({fields: HEADINGS, data}, {newline: '\n'})}\n`;
};
