import {addDays} from 'date-fns';
import {randomUUID} from 'node:crypto';
import {putAccount, shareDocument} from '../../dev/server/accounts';
import {putDocuments} from '../../dev/server/documents';
import {blankProfile} from '../../src/training/records/profile';
import {figuresOf} from '../../src/training/ride/figuresOf';
import {aGoal, aHorse, aPlan, aSession} from './records';
import {admin} from './server';

const measured = ({samples}) =>
  samples && {
    ...figuresOf(samples),
    source: 'gps',
    samplesRevision: randomUUID(),
  };

const logOf = (
  ownerId,
  {sessions = [], goals = [], plans = [], ...changes},
) => {
  const horse = aHorse({id: randomUUID(), ownerId, ...changes});
  const under = {horseId: horse.id, ownerId};
  return {
    horse,
    sessions: sessions.map(session =>
      aSession({...measured(session), ...session, ...under}),
    ),
    goals: goals.map(goal => aGoal({...goal, ...under})),
    plans: plans.map(plan => aPlan({...plan, ...under})),
  };
};

/**
 * A fresh account on the server. Each horse, session, goal and plan is given as its changes
 * to the one in support/records, as in `{horses: [{name: 'Comet', sessions: [{day}]}]}`.
 * A session with `samples` gets its figures from them.
 */
export const newRider = async ({
  premium = false,
  horses = [{}],
  ...profile
} = {}) => {
  const id = randomUUID();
  const rider = {
    ...blankProfile(id),
    email: `${id.slice(0, 8)}@example.com`,
    displayName: 'Rider',
    updatedAt: 1,
    ...(premium && {
      premiumUntil: addDays(Date.now(), 30).getTime(),
      premiumSource: 'appStore',
    }),
    ...profile,
    logs: horses.map((horse, index) =>
      logOf(id, {createdAt: index + 1, ...horse}),
    ),
  };
  await putAccount(admin, rider);
  return rider;
};

/** Lets a viewer into the log of a Premium owner's horse. */
export const shareHorse = (owner, viewer, horse = owner.logs[0].horse) =>
  putDocuments(admin, [shareDocument(horse, owner, viewer, Date.now())]);
