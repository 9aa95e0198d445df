import {
  altered,
  aUser,
  COMMENT,
  FREE,
  GOAL,
  HORSE,
  LAPSED,
  PART,
  PLAN,
  sent,
  SESSION,
  SHARE,
  tombstone,
  WORLD,
} from './world';

const viewerWith = changes => ({
  by: 'viewer',
  given: altered('shares/storm_viewer', changes),
});

/** Each one's standing towards the horse "storm". */
const PEOPLE = {
  owner: {by: 'rider'},
  'free owner': {by: 'rider', given: FREE},
  'lapsed owner': {by: 'rider', given: LAPSED},
  'active viewer': {by: 'viewer'},
  'pending viewer': viewerWith({status: 'pending'}),
  'paused viewer': viewerWith({paused: true}),
  'revoked viewer': viewerWith({status: 'revoked'}),
  'viewer of a lapsed owner': {by: 'viewer', given: LAPSED},
  'viewer of another horse': {
    by: 'viewer',
    given: {
      'shares/storm_viewer': null,
      'shares/first_viewer': {...SHARE, horseId: 'first'},
    },
  },
  stranger: {by: 'stranger'},
  'signed out': {by: null},
};

const NOBODY = [];
const EDITORS = ['owner', 'free owner'];
const OWNERS = [...EDITORS, 'lapsed owner'];
const READERS = [...OWNERS, 'active viewer'];
const PARTIES = [
  ...READERS,
  'pending viewer',
  'paused viewer',
  'revoked viewer',
  'viewer of a lapsed owner',
];
const SIGNED_IN = [...PARTIES, 'viewer of another horse', 'stranger'];

const OF_OWNER = {ownerId: 'rider'};
const OF_HORSE = {ownerId: 'rider', horseId: 'storm'};

const horseIdsOf = (by, given) =>
  ({...WORLD, ...given})[`users/${by}`]?.horseIds ?? [];

const underHorse = (name, path, fields) => ({
  get: [READERS, {get: path}],
  'get an absent one': [SIGNED_IN, {get: `${name}/absent`}],
  "list the horse's": [READERS, {list: name, equal: OF_HORSE}],
  "list the owner's": [OWNERS, {list: name, equal: OF_OWNER}],
  'list all': [NOBODY, {list: name}],
  create: [EDITORS, {write: sent(`${name}/new`, fields)}],
  update: [EDITORS, {write: sent(path)}],
  'leave a tombstone': [EDITORS, {write: sent(path, tombstone('storm'))}],
  delete: [NOBODY, {write: {[path]: null}}],
});

const partOf = (parent, name, id) => {
  const path = `${parent}/${name}/${id}`;
  const write = {...sent(parent), [path]: WORLD[path]};
  return {
    get: [READERS, {get: path}],
    list: [NOBODY, {list: `${parent}/${name}`}],
    create: [EDITORS, {given: {[path]: null}, write}],
    update: [EDITORS, {write}],
    delete: [NOBODY, {write: {...write, [path]: null}}],
  };
};

const serversOwn = (name, path) => ({
  get: [NOBODY, {get: path}],
  "list the owner's": [NOBODY, {list: name, equal: OF_OWNER}],
  create: [NOBODY, {given: {[path]: null}, write: sent(path)}],
  update: [NOBODY, {write: sent(path)}],
  delete: [NOBODY, {write: {[path]: null}}],
});

/** Collection → operation → who may, and the request. */
const TABLE = {
  users: {
    get: [OWNERS, {get: 'users/rider'}],
    list: [NOBODY, {list: 'users', equal: {email: 'rider@example.com'}}],
    create: [
      OWNERS,
      {
        given: {'users/rider': null},
        write: sent('users/rider', aUser('rider')),
        account: null,
      },
    ],
    update: [
      OWNERS,
      (_, given) => ({
        write: sent('users/rider', given?.['users/rider'], {units: 'mi'}),
        account: null,
      }),
    ],
    delete: [NOBODY, {write: {'users/rider': null}, account: null}],
  },
  horses: {
    get: [READERS, {get: 'horses/storm'}],
    'get an absent one': [SIGNED_IN, {get: 'horses/absent'}],
    'get the other': [
      [...OWNERS, 'viewer of another horse'],
      {get: 'horses/first'},
    ],
    "list the owner's": [OWNERS, {list: 'horses', equal: OF_OWNER}],
    'list all': [NOBODY, {list: 'horses'}],
    'create one more': [
      ['owner'],
      (by, given) => ({
        write: sent('horses/new', HORSE),
        account: {horseIds: [...horseIdsOf(by, given), 'new']},
      }),
    ],
    update: [EDITORS, {write: sent('horses/storm', undefined, {name: 'Gale'})}],
    'copy the zone limits': [
      OWNERS,
      {
        write: sent('horses/storm', undefined, {zoneLimits: [50, 60, 70, 80]}),
        account: {zoneLimits: [50, 60, 70, 80]},
      },
    ],
    'leave a tombstone': [
      OWNERS,
      (by, given) => ({
        write: sent('horses/storm', tombstone()),
        account: {horseIds: horseIdsOf(by, given).filter(id => id !== 'storm')},
      }),
    ],
    delete: [NOBODY, {write: {'horses/storm': null}}],
  },
  media: {
    ...partOf('horses/storm', 'media', 'photo'),
    replace: [
      EDITORS,
      {
        write: {
          ...sent('horses/storm', HORSE, {photoRevision: 'two'}),
          'horses/storm/media/photo': {...PART, revision: 'two'},
        },
      },
    ],
    'remove from the horse': [
      EDITORS,
      {
        write: {
          ...sent('horses/storm', HORSE),
          'horses/storm/media/photo': null,
        },
      },
    ],
  },
  sessions: underHorse('sessions', 'sessions/ride', SESSION),
  trackPoints: partOf('sessions/ride', 'trackPoints', 'packed'),
  hrSamples: partOf('sessions/ride', 'hrSamples', 'packed'),
  ratings: partOf('sessions/ride', 'ratings', 'scores'),
  comments: {
    ...underHorse('comments', 'sessions/ride/comments/old', COMMENT),
    'get an absent one': [SIGNED_IN, {get: 'sessions/ride/comments/absent'}],
    create: [
      READERS,
      by => ({
        write: sent('sessions/ride/comments/new', COMMENT, {authorId: by}),
      }),
    ],
    update: [
      NOBODY,
      by => ({
        write: sent('sessions/ride/comments/old', COMMENT, {authorId: by}),
      }),
    ],
    'leave a tombstone': [
      NOBODY,
      {write: sent('sessions/ride/comments/old', tombstone('storm'))},
    ],
  },
  goals: underHorse('goals', 'goals/old', GOAL),
  planned: underHorse('planned', 'planned/old', PLAN),
  shares: {
    ...serversOwn('shares', 'shares/storm_viewer'),
    get: [PARTIES, {get: 'shares/storm_viewer'}],
    "list the owner's": [OWNERS, {list: 'shares', equal: OF_OWNER}],
    "list the viewer's": [
      SIGNED_IN.filter(name => name.includes('viewer')),
      {list: 'shares', equal: {viewerId: 'viewer'}},
    ],
    'get an invite': [OWNERS, {get: 'shares/invite'}],
    'list invites': [NOBODY, {list: 'shares', equal: {viewerId: null}}],
    'look up a code': [NOBODY, {list: 'shares', equal: {code: 'ABCD2345'}}],
  },
  purchases: serversOwn('purchases', 'purchases/old'),
  joinAttempts: serversOwn('joinAttempts', 'joinAttempts/rider'),
  'any other': {
    get: [NOBODY, {get: 'other/old'}],
    create: [NOBODY, {write: sent('other/new', GOAL)}],
  },
};

/** For each cell: its title, each person's request, and who may make it. */
export const ACCESS = Object.entries(TABLE).flatMap(([name, operations]) =>
  Object.entries(operations).map(([operation, [allowed, asked]]) => ({
    title: `${name}: ${operation}`,
    allowed,
    requests: Object.fromEntries(
      Object.entries(PEOPLE).map(([person, {by, given}]) => {
        const request = typeof asked === 'function' ? asked(by, given) : asked;
        return [person, {...request, by, given: {...given, ...request.given}}];
      }),
    ),
  })),
);
