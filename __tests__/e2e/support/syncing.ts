import {expect} from './test';

/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text).filter({visible: true});

export const notSynced = page => shown(page, /^Not synced$/);

/** From Horse Home to the saved session's own screen. */
export const logSession = async phone => {
  await phone.tap('Log manually');
  await phone.slide('Effort', 6);
  await phone.tap('Save');
  await expect(
    phone.page.getByRole('group', {name: 'Effort: 6 of 10'}),
  ).toBeVisible();
};

export const openSyncPage = async (phone, headline) => {
  await phone.tap('Settings');
  await phone.page.getByRole('button', {name: /^Sync/}).click();
  await expect(phone.page.getByRole('heading', {name: headline})).toBeVisible();
};
