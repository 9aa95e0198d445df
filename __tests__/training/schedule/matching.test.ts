import {
  closestFirst,
  closestPlan,
} from '../../../src/training/schedule/matching';
import {aPlan, aSession} from '../../support/records';
import {inEveryTimeZone} from '../../support/timeZones';

test("a session is offered the day's plan of its discipline, then the nearest in length", () => {
  const plans = [
    aPlan({id: 'hack', discipline: 'hacking', plannedMin: 45}),
    aPlan({id: 'long', plannedMin: 120}),
    aPlan({id: 'short', plannedMin: 30}),
  ];
  expect(closestPlan(plans, aSession()).id).toBe('short');
  expect(closestPlan(plans, aSession({discipline: 'jumping'})).id).toBe('hack');
  expect(closestPlan([], aSession())).toBeUndefined();
});

inEveryTimeZone(() => {
  test('the sessions nearest to a plan come first, across a year end', () => {
    const sessions = [
      aSession({id: 'two days late', day: '2027-01-03'}),
      aSession({id: 'a day early', day: '2026-12-31'}),
      aSession({id: 'same day', day: '2027-01-01', discipline: 'hacking'}),
    ];
    expect(
      closestFirst(sessions, aPlan({day: '2027-01-01'})).map(({id}) => id),
    ).toEqual(['same day', 'a day early', 'two days late']);
  });
});
