import {expect} from '@playwright/test';
import {newRider} from '../../support/riders';

/** A labelled figure, such as "Distance: 3.0 km". */
export const figure = (page, name) =>
  page.getByRole('group', {name, exact: true});

export const expectScreen = (page, name) =>
  expect(page.getByRole('heading', {name, exact: true})).toBeVisible({
    timeout: 60_000,
  });

/** Signs a new rider in under these conditions, and opens Record Ride. */
export const prepareRide = async (phone, conditions = {}, account = {}) => {
  const rider = await newRider(account);
  await phone.set(conditions);
  await phone.openHorse(rider);
  await phone.tap('Start ride');
  await expectScreen(phone.page, 'Record ride');
  return rider;
};

export const pairStrap = async phone => {
  await phone.tap('Sensor');
  await phone.page.getByRole('button', {name: /^Girth strap/}).click();
  await expect(phone.page.getByText('Connected', {exact: true})).toBeVisible();
  await phone.tap('Done');
};

export const riddenSeconds = async page => {
  const name = await figure(page, /^Time: /).getAttribute('aria-label');
  return name
    .match(/\d+/g)
    .reduce((seconds, part) => seconds * 60 + Number(part), 0);
};

/** Lets the clock run fast until the stopwatch shows at least so much. */
export const rideUntil = async (phone, seconds) => {
  await phone.set({speed: Math.min(600, Math.max(60, seconds / 4))});
  await expect
    .poll(() => riddenSeconds(phone.page), {timeout: 90_000, intervals: [100]})
    .toBeGreaterThanOrEqual(seconds);
  await phone.set({speed: 1});
};

export const finishRide = async phone => {
  await phone.tap('Finish');
  await phone.tap('Finish ride');
};

/** From Session Review to Session Detail. */
export const saveRide = async phone => {
  await expectScreen(phone.page, 'Review ride');
  await phone.slide('Effort', 5);
  await phone.tap('Save');
  await expectScreen(phone.page, 'Hacking');
};

export const lookAt = async (phone, name) => {
  await phone.expectAccessible();
  await phone.screenshot(name);
};
