import {expect} from '@playwright/test';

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
  await expect(phone.button('Edit session')).toBeVisible();
};

export const openSyncPage = async (phone, headline) => {
  await phone.tap('Settings');
  await phone.tap(/^Sync/);
  await expect(phone.heading(headline)).toBeVisible();
};
