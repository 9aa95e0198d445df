import {deleteField} from 'firebase/firestore/lite';
import {
  altered,
  aUser,
  bytes,
  COMMENT,
  FUTURE,
  HORSE,
  LAPSED,
  PART,
  PAST,
  sent,
  SESSION,
  tombstone,
  WORLD,
} from './world';

const inMinutes = minutes => Date.now() + minutes * 60_000;

/** An allowed request, and ways to spoil it. `make` builds each from the one thing that differs. */
const guard = (title, make, spoilers) => ({
  title,
  allowed: ['as it should be'],
  requests: Object.fromEntries(
    Object.entries({'as it should be': {}, ...spoilers}).map(
      ([name, difference]) => [name, make(difference)],
    ),
  ),
});

const without = (write, path) =>
  Object.fromEntries(Object.entries(write).filter(([key]) => key !== path));

const versionSpoilers = (path, horseId?) => ({
  'an older version': {fields: {updatedAt: 99}},
  'a clock that is ahead': {fields: {updatedAt: inMinutes(60)}},
  "the phone's own syncedAt": {fields: {syncedAt: FUTURE}},
  'given to another owner': {fields: {ownerId: 'stranger'}},
  'taken from another owner': {given: altered(path, {ownerId: 'stranger'})},
  'over a tombstone': {given: {[path]: tombstone(horseId)}},
  'over any version marked as deleted': {given: altered(path, {deleted: true})},
  'deleted with its content kept': {fields: {deleted: true}},
  'without touching the account': {account: null},
});

const recordGuards = ['sessions/ride', 'goals/old', 'planned/old'].flatMap(
  path => [
    guard(
      `an edit of ${path}`,
      ({fields, ...rest}) => ({
        write: sent(path, undefined, {updatedAt: inMinutes(4), ...fields}),
        ...rest,
      }),
      {
        ...versionSpoilers(path, 'storm'),
        'moved to another horse': {fields: {horseId: 'first'}},
        'under a horse that the account lacks': {
          given: altered('users/rider', {horseIds: ['first']}),
        },
      },
    ),
    guard(
      `a tombstone for ${path}`,
      ({fields}) => ({write: sent(path, tombstone('storm'), fields)}),
      {
        'with content': {fields: {notes: 'Kept'}},
        'not marked as deleted': {fields: {deleted: false}},
      },
    ),
  ],
);

const accountGuards = [
  guard(
    'a new account',
    ({path = 'users/new', ...fields}) => ({
      by: 'new',
      write: sent(path, aUser('new'), fields),
      account: null,
    }),
    {
      "under another's id": {path: 'users/other'},
      "another's email": {email: 'rider@example.com'},
      'with Premium': {premiumUntil: FUTURE},
      'with a horse': {horseIds: ['storm']},
      backdated: {syncedAt: PAST},
      'from the future': {createdAt: inMinutes(60)},
    },
  ),
  guard(
    'a change of profile',
    ({given, ...fields}) => ({
      given: given ?? LAPSED,
      account: {units: 'mi', ...fields},
    }),
    {
      premiumUntil: {premiumUntil: FUTURE},
      premiumSource: {premiumSource: 'googlePlay'},
      'premiumUntil removed': {premiumUntil: deleteField()},
      lapseDueAt: {lapseDueAt: FUTURE},
      email: {email: 'other@example.com'},
      'an unknown unit': {units: 'yards'},
      'an older version': {updatedAt: 99},
      'a clock that is ahead': {updatedAt: inMinutes(60)},
      'syncedAt left behind': {syncedAt: undefined},
      'of a deleted account': {given: altered('users/rider', {deleted: true})},
    },
  ),
];

const importGuards = [
  guard(
    "an account's first batch of imported sessions",
    turn => ({account: {importTurn: {id: 'one', after: '', ...turn}}}),
    {
      'after one that never was': {after: 'other'},
      'with no id': {id: ''},
      'with more in it': {notes: 'Kept'},
    },
  ),
  guard(
    'a later batch of imported sessions',
    ({importTurn = {id: 'three', after: 'two'}}) => ({
      given: altered('users/rider', {importTurn: {id: 'two', after: 'one'}}),
      account: {importTurn},
    }),
    {
      'that missed the last': {importTurn: {id: 'three', after: 'one'}},
      'that missed them all': {importTurn: {id: 'three', after: ''}},
      'that removes the turn': {importTurn: deleteField()},
    },
  ),
  guard(
    'the tombstone of an undone import',
    ({path = 'sessions/ride', undone = true}) => ({
      write: sent(path, tombstone('storm'), {undone}),
    }),
    {
      'with text for its mark': {undone: 'Kept'},
      'for a goal': {path: 'goals/old'},
    },
  ),
];

const NO_PREMIUM = {'users/rider': aUser('rider')};

const horseGuards = [
  guard(
    "a free account's first horse",
    difference => ({
      given: NO_PREMIUM,
      write: sent('horses/new', HORSE),
      account: {horseIds: ['new']},
      ...difference,
    }),
    {
      'not entered in the account': {account: {}},
      'entered but not written': {write: {}},
      'entered with another': {account: {horseIds: ['new', 'theirs']}},
      'marked as writable': {
        write: sent('horses/new', HORSE, {readOnly: false}),
      },
    },
  ),
  guard(
    'entering a horse in the account',
    ({id = 'new', given}) => ({
      given,
      write: id === 'new' ? sent('horses/new', HORSE) : {},
      account: {horseIds: ['first', 'storm', id]},
    }),
    {
      "another rider's": {id: 'theirs'},
      'a deleted one': {given: {'horses/new': tombstone()}},
    },
  ),
  guard(
    'an edit of a horse',
    ({fields, ...rest}) => ({
      write: sent('horses/first', HORSE, {name: 'Gale', ...fields}),
      ...rest,
    }),
    {
      ...versionSpoilers('horses/first'),
      "dropping the server's read-only mark": {
        given: altered('horses/first', {readOnly: true}),
      },
      'naming a photo that is not there': {fields: {photoRevision: 'two'}},
      'changing which horse is the free one': {
        account: {horseIds: ['storm', 'first']},
      },
    },
  ),
  guard(
    'deleting a horse',
    ({fields, ...rest}) => ({
      write: sent('horses/storm', tombstone(), fields),
      account: {horseIds: ['first']},
      ...rest,
    }),
    {
      'left in the account': {account: {}},
      'with no tombstone': {write: {}},
      'swapped for another': {account: {horseIds: ['first', 'theirs']}},
      'with its name kept': {fields: {name: 'Storm'}},
      "the phone's own syncedAt": {fields: {syncedAt: PAST}},
    },
  ),
  guard(
    'deleting a horse that the server never had',
    rest => ({write: sent('horses/new', tombstone()), ...rest}),
    {
      'without touching the account': {account: null},
    },
  ),
  guard(
    'zone limits on a lapsed horse',
    ({fields, ...rest}) => ({
      given: {
        ...LAPSED,
        ...altered('horses/storm', {zoneLimits: [50, 60, 70, 80]}),
      },
      write: sent('horses/storm', undefined, fields),
      ...rest,
    }),
    {
      "other than the account's": {fields: {zoneLimits: [55, 60, 70, 80]}},
      'with a new name': {fields: {name: 'Gale'}},
      'without touching the account': {account: null},
    },
  ),
  guard(
    'zone limits alone',
    ({stored = HORSE}) => ({
      given: {'horses/gone': stored},
      write: sent('horses/gone', stored, {zoneLimits: HORSE.zoneLimits}),
    }),
    {
      'on a tombstone': {stored: tombstone()},
    },
  ),
];

/** A record gets a new revision of the parts under it. */
const partGuard = (parent, field, [path, ...others], limit) =>
  guard(
    `a new ${path}`,
    ({part, omit, revision = 'two', by}) => ({
      by,
      write: without(
        {
          ...sent(parent, undefined, {[field]: revision}),
          ...Object.fromEntries(
            others.map(other => [other, {...PART, revision}]),
          ),
          [path]: {revision, bytes: bytes(part ? 3 : limit), ...part},
        },
        omit,
      ),
    }),
    {
      'too large': {part: {bytes: bytes(limit + 1)}},
      'not bytes': {part: {bytes: 'abc'}},
      'with a surplus key': {part: {surplus: 1}},
      'of another revision': {part: {revision: 'one'}},
      'of a revision that is no id': {part: {}, revision: 2},
      'left out': {omit: path},
    },
  );

/** The part is written again, and the record keeps its revision. */
const stalePartGuard = (parent, path) =>
  guard(
    `${path} sent again`,
    ({part, omit}) => ({
      write: without(
        {...sent(parent), [path]: {...WORLD[path], ...part}},
        omit,
      ),
    }),
    {
      'without its record': {omit: parent},
      'of an older revision': {part: {revision: 'stale'}},
      'with scores of its own': {part: {scores: {rhythm: 1}}},
    },
  );

const PHOTO = 'horses/storm/media/photo';
const TRACK = 'sessions/ride/trackPoints/packed';
const HEART = 'sessions/ride/hrSamples/packed';

const partGuards = [
  partGuard('horses/storm', 'photoRevision', [PHOTO], 300_000),
  partGuard('sessions/ride', 'samplesRevision', [TRACK, HEART], 1_000_000),
  partGuard('sessions/ride', 'samplesRevision', [HEART, TRACK], 1_000_000),
  stalePartGuard('horses/storm', PHOTO),
  ...[TRACK, HEART, 'sessions/ride/ratings/scores'].map(path =>
    stalePartGuard('sessions/ride', path),
  ),
  guard(
    'removing a photo',
    ({omit}) => ({
      write: without({...sent('horses/storm', HORSE), [PHOTO]: null}, omit),
    }),
    {
      'with the picture left behind': {omit: PHOTO},
    },
  ),
  guard(
    'a session with no samples',
    ({fields, also}) => ({
      write: {...sent('sessions/new', SESSION, fields), ...also},
    }),
    {
      'with a track': {
        also: {'sessions/new/trackPoints/packed': {...PART, revision: null}},
      },
      'with a surplus key in its recovery': {
        fields: {recovery: {...SESSION.recovery, surplus: 1}},
      },
      'with a surplus key in its pulses': {
        fields: {bpmSeconds: {...SESSION.bpmSeconds, surplus: 1}},
      },
    },
  ),
  guard(
    'a horse with no photo',
    also => ({write: {...sent('horses/first'), ...also}}),
    {
      'with a picture': {'horses/first/media/photo': {...PART, revision: null}},
    },
  ),
];

const sharingGuards = [
  guard(
    "a viewer's comment",
    ({given, ...fields}) => ({
      by: 'viewer',
      given,
      write: sent('sessions/ride/comments/new', COMMENT, {
        authorId: 'viewer',
        ...fields,
      }),
    }),
    {
      "in the owner's name": {authorId: 'rider'},
      'for another owner': {ownerId: 'viewer'},
      'for another horse': {horseId: 'first'},
      'for another session': {sessionId: 'other'},
      backdated: {syncedAt: PAST},
      'from the future': {createdAt: inMinutes(60)},
      'on a deleted session': {given: {'sessions/ride': tombstone('storm')}},
    },
  ),
  ...['sessions/ride', TRACK, PHOTO].map(get =>
    guard(`a viewer reading ${get}`, given => ({by: 'viewer', get, given}), {
      'after the owner wrote past the end of Premium': altered('users/rider', {
        syncedAt: FUTURE,
      }),
      'after the horse left the account': altered('users/rider', {
        horseIds: ['first'],
      }),
      "by another viewer's share": altered('shares/storm_viewer', {
        viewerId: 'other',
      }),
      "by a share from someone who took the horse's id": altered(
        'shares/storm_viewer',
        {ownerId: 'stranger'},
      ),
    }),
  ),
  guard('reading a track', rest => ({get: TRACK, ...rest}), {
    'of a deleted session': {given: {'sessions/ride': tombstone('storm')}},
    "left by the last owner of the horse's id": {
      given: altered('sessions/ride', {ownerId: 'gone'}),
    },
  }),
  guard('reading a photo', given => ({get: PHOTO, given}), {
    'of a deleted horse': {'horses/storm': tombstone()},
  }),
];

export const GUARDS = [
  ...accountGuards,
  ...importGuards,
  ...horseGuards,
  ...recordGuards,
  ...partGuards,
  ...sharingGuards,
];
