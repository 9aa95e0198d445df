import {expect} from '@playwright/test';
import {newRider} from '../../support/riders';

/** The phone's clock runs on from noon on Thursday 17 September 2026. */
export const setThursday = ({page}) =>
  page.clock.setSystemTime(new Date('2026-09-17T12:00'));

/** Opens Horse Home on that Thursday, for a new rider whose one horse has this log. */
export const openOnThursday = async (phone, log = {}, account = {}) => {
  const rider = await newRider({...account, horses: [log]});
  await setThursday(phone);
  await phone.openHorse(rider);
  return rider;
};

export const openTab = (page, name) => page.getByRole('tab', {name}).click();

/** From Horse Home to Session Detail, through Manual Log. */
export const logSession = async (
  phone,
  {day, discipline, ratings = {}} = {},
) => {
  const {page} = phone;
  await phone.tap('Log manually');
  if (day) {
    await page.getByLabel('Date', {exact: true}).fill(day);
  }
  if (discipline) {
    await page
      .getByRole('combobox', {name: 'Discipline'})
      .selectOption(discipline);
  }
  for (const [name, score] of Object.entries({Effort: 6, ...ratings})) {
    await phone.slide(name, score);
  }
  await phone.tap('Save');
  await expect(page.getByRole('button', {name: 'Edit session'})).toBeVisible();
};
