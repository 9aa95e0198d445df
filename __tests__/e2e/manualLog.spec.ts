import {dayOf, shiftDay} from '../../src/training/days';
import {newRider} from '../support/riders';
import {expect, test} from './support/test';

const openLog = async phone => {
  await phone.openTab('Log');
  await expect(phone.field('Search notes')).toBeVisible();
};

test('acceptance 2: a manual session appears in the Log and as 0.75 h in the weekly chart', async ({
  phone,
  page,
}) => {
  await phone.openHorse(await newRider({premium: true}));
  await phone.tap('Log manually');
  await page
    .getByRole('combobox', {name: 'Discipline'})
    .selectOption('dressage');
  await phone.field('Minutes').fill('45');
  await phone.screenshot('manual-log');
  await phone.slide('Effort', 6);
  await phone.slide('Rhythm', 4);
  await phone.inspect('manual-log-rated');
  await phone.tap('Save');
  for (const name of [
    'Duration: 45 min',
    'Effort: 6 of 10',
    'Rhythm: 4 of 5',
  ]) {
    await expect(phone.group(name)).toBeVisible();
  }

  await phone.tap('Back');
  await openLog(phone);
  await expect(phone.button(/^Dressage/)).toContainText('45 min');
  await phone.openTab('Insights');
  await expect(phone.group('Weekly total: 0.75 h')).toBeVisible();
});

test("acceptance 3: tomorrow's date blocks Save with a date error", async ({
  phone,
  page,
}) => {
  await phone.openHorse(await newRider());
  await phone.tap('Log manually');
  await page
    .getByLabel('Date', {exact: true})
    .fill(shiftDay(dayOf(Date.now()), 1));
  await phone.slide('Effort', 5);
  await phone.field('Notes').fill('Kept while it is mended');
  await phone.tap('Save');
  await expect(
    page.getByText('The date cannot be in the future.'),
  ).toBeInViewport();
  await phone.screenshot('manual-log-error');

  await phone.tap('Back');
  await phone.tap('Keep editing');
  await expect(phone.field('Notes')).toHaveValue('Kept while it is mended');
  await phone.tap('Back');
  await phone.tap('Discard');
  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('an everyday entry takes three taps, and a double tap saves it once', async ({
  phone,
  page,
}) => {
  await phone.openHorse(
    await newRider({
      horses: [{sessions: [{discipline: 'jumping', durationSec: 4500}]}],
    }),
  );
  await openLog(phone);
  await expect(phone.button(/^Jumping/)).toBeVisible();
  await phone.openTab('Horse');

  await phone.tap('Log manually');
  await expect(page.getByRole('slider', {name: 'Effort'})).toBeInViewport();
  await phone.slide('Effort', 4);
  await phone.button('Save').dblclick();
  await expect(phone.group('Duration: 1 h 15 min')).toBeVisible();

  await phone.tap('Back');
  await openLog(phone);
  await expect(phone.button(/^Jumping/)).toHaveCount(2);
});

test('editing warns before another discipline drops ratings, and a rating can be cleared', async ({
  phone,
  page,
}) => {
  await phone.openHorse(
    await newRider({
      horses: [{sessions: [{ratings: {rhythm: 4, contact: 2, impulsion: 3}}]}],
    }),
  );
  await openLog(phone);
  await phone.tap(/^Dressage/);
  await phone.tap('Edit session');
  await phone.tap('Clear impulsion');
  const discipline = page.getByRole('combobox', {name: 'Discipline'});
  await discipline.selectOption('jumping');
  await expect(
    page.getByText('This drops what you rated for contact.'),
  ).toBeVisible();
  await phone.inspect('discipline-warning');
  await phone.tap('Keep dressage');
  await expect(discipline).toHaveValue('dressage');

  await discipline.selectOption('jumping');
  await phone.tap('Change');
  await page
    .getByRole('combobox', {name: 'Kind of work'})
    .selectOption('lesson');
  await phone.tap('Save');
  await expect(phone.group(/ of 5$/)).toHaveAccessibleName('Rhythm: 4 of 5');
  await phone.tap('Back');
  await expect(phone.button(/^Jumping · lesson/)).toBeVisible();
});
