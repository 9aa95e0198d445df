import {addMinutes} from 'date-fns';
import {randomUUID} from 'node:crypto';
import type {Discipline} from '../../src/training/disciplines';
import type {Comment} from '../../src/training/records/comment';
import type {SeededAccount} from '../server/accounts';
import type {HorseLog} from '../server/documents';

/** The instructor writes first, and the rider answers. */
const EXCHANGES: [Discipline, string[]][] = [
  [
    'dressage',
    [
      'Ride shoulder-fore down each long side this week. It will help the straightness.',
      'Will do. The right rein is already easier.',
    ],
  ],
  ['jumping', ['Much better canter. Keep your leg on through the turn.']],
  [
    'eventing',
    [
      'The pulse came down quickly. Add a minute to each canter next time.',
      'Even if the ground is soft?',
      'Then keep it as it is.',
    ],
  ],
];

/** An exchange under the newest session of each discipline. */
export const commentsOn = (
  {sessions}: HorseLog,
  authors: [instructor: SeededAccount, rider: SeededAccount],
  now: number,
): Comment[] =>
  EXCHANGES.flatMap(([discipline, texts]) =>
    sessions
      .filter(session => session.discipline === discipline)
      .slice(-1)
      .flatMap(({id, horseId, ownerId, startAt}) =>
        texts.map((text, turn) => ({
          id: randomUUID(),
          horseId,
          ownerId,
          sessionId: id,
          authorId: authors[turn % 2].id,
          authorName: authors[turn % 2].displayName ?? '',
          text,
          createdAt: Math.min(
            addMinutes(startAt, 180 + 25 * turn).getTime(),
            now - texts.length + turn,
          ),
          updatedAt: now,
        })),
      ),
  );
