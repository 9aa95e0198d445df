import {expect} from '@playwright/test';
import {newRider} from '../../support/riders';

/** Signs a new rider in under these conditions, and opens Record Ride. */
export const prepareRide = async (phone, conditions = {}, account = {}) => {
  const rider = await newRider(account);
  await phone.set(conditions);
  await phone.openHorse(rider);
  await phone.tap('Start ride');
  await phone.expectScreen('Record ride');
  return rider;
};

export const pairStrap = async phone => {
  await phone.tap('Sensor');
  await phone.tap(/^Girth strap/);
  await expect(phone.shown('Connected')).toBeVisible();
  await phone.tap('Done');
};

export const riddenSeconds = async phone => {
  const name = await phone.figure(/^Time: /).getAttribute('aria-label');
  return name
    .match(/\d+/g)
    .reduce((seconds, part) => seconds * 60 + Number(part), 0);
};

/** Lets the clock run fast until the stopwatch shows at least so much. */
export const rideUntil = async (phone, seconds) => {
  await phone.set({speed: Math.min(600, Math.max(60, seconds / 4))});
  await expect
    .poll(() => riddenSeconds(phone), {timeout: 90_000, intervals: [100]})
    .toBeGreaterThanOrEqual(seconds);
  await phone.set({speed: 1});
};

export const finishRide = async phone => {
  await phone.tap('Finish');
  await phone.tap('Finish ride');
};

/** From Session Review to Session Detail. */
export const saveRide = async phone => {
  await phone.expectScreen('Review ride');
  await phone.slide('Effort', 5);
  await phone.tap('Save');
  await phone.expectScreen('Hacking');
};
