import {aspectsOf} from '../../training/disciplines';
import type {Discipline, WorkKind} from '../../training/disciplines';
import type {Ratings} from '../../training/records/session';
import {byWord, lettersOf} from './columns';

const DISCIPLINE_WORDS = byWord<Discipline>({
  dressage: 'dressage flatwork',
  endurance: 'endurance',
  jumping: 'jumping jump showjumping sj',
  eventing: 'eventing crosscountry xc',
  hacking: 'hacking hack ridingout trail trailride trailriding',
});

const KIND_WORDS = byWord<WorkKind>({
  ridden: 'ridden',
  lesson: 'lesson',
  lunge: 'lunge lunging lungeing longeing',
  groundwork: 'groundwork',
  competition: 'competition',
});

export const disciplineIn = (cell: string): Discipline | undefined =>
  DISCIPLINE_WORDS.get(cell) ?? DISCIPLINE_WORDS.get(lettersOf(cell));

export const kindIn = (cell: string): WorkKind | undefined =>
  KIND_WORDS.get(lettersOf(cell));

/** "rhythm 4, contact 3". */
export const showRatings = (ratings: Ratings): string =>
  Object.entries(ratings)
    .map(([aspect, score]) => `${aspect} ${score}`)
    .join(', ');

/** Undefined unless each part is an aspect of the discipline with a score from 1 to 5. */
export const ratingsIn = (
  cell: string,
  discipline: Discipline | null,
): Ratings | undefined => {
  const ratings: Ratings = {};
  for (const part of cell.split(/[,;]/)) {
    const score = /^\D+([1-5])\s*$/.exec(part);
    const name = lettersOf(part);
    const aspect = aspectsOf(discipline).find(
      known => known.replace('-', '') === name,
    );
    if (!score || !aspect || !discipline) {
      return undefined;
    }
    ratings[aspect] = Number(score[1]);
  }
  return ratings;
};

/** Apostrophes count too, so that taking one off again gives the text back. */
const FORMULA = /^['\s]*[=+\-@＝＋－＠\t\r]/;

/** A leading apostrophe keeps a spreadsheet from running text as a formula. */
export const guarded = (text: string): string =>
  FORMULA.test(text) ? `'${text}` : text;

export const unguarded = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
