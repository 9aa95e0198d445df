import {logSession} from './support/journeys';
import {expect, test} from './support/test';
import {openOnThursday} from './support/thursday';

const day = (page, name) => page.getByRole('group', {name, exact: true});
const row = (within, title) =>
  within.getByRole('button', {name: new RegExp(`^${title}`)});

test('a weekly series is planned, changed from one week on, and ended', async ({
  phone,
  page,
}) => {
  await openOnThursday(phone);
  await phone.openTab('Schedule');
  await expect(page.getByText('Nothing planned this week')).toBeVisible();
  await phone.inspect('schedule-empty');
  await phone.choose('Sat 19 Sep');
  await phone.tap('Plan a session');
  await page
    .getByRole('combobox', {name: 'Discipline'})
    .selectOption('Jumping');
  await phone.field('Hours').fill('1');
  await phone.field('Note').fill('Gridwork');
  await page.getByRole('checkbox', {name: 'Repeat weekly'}).click();
  await phone.field('Number of weeks').fill('4');
  await phone.inspect('plan-form');
  await phone.tap('Save');
  await expect(row(day(page, 'Sat 19 Sep'), 'Jumping')).toContainText(
    '1 h 45 min · WeeklyGridwork',
  );

  await phone.tap('Next week');
  await row(day(page, 'Sat 26 Sep'), 'Jumping').click();
  await phone.tap('Edit or delete');
  await phone.field('Hours').fill('0');
  await page.getByRole('checkbox', {name: 'Change later weeks too'}).click();
  await phone.screenshot('plan-form-edit');
  await phone.tap('Save');
  await phone.tap('Next week');
  await row(day(page, 'Sat 3 Oct'), 'Jumping 45 min').click();
  await phone.tap('Edit or delete');
  await phone.tap('End the series');
  await expect(
    page.getByText('This plan and 1 later one are deleted.'),
  ).toBeVisible();
  await phone.tap('Delete');
  await expect(page.getByText('Nothing planned this week')).toBeVisible();
  await phone.screenshot('schedule-other-week');

  await phone.tap('This week');
  await expect(page.getByText('1 h 45 min planned')).toBeVisible();
  await phone.openTab('Horse');
  await expect(row(page, 'Jumping')).toContainText([
    'Sat 19 Sep',
    'Sat 26 Sep',
  ]);
});

test('overdue plans are moved or skipped, and a farrier day is no training', async ({
  phone,
  page,
}) => {
  await openOnThursday(phone, {
    sessions: [{day: '2026-09-16', discipline: 'hacking', durationSec: 1800}],
    plans: [
      {day: '2026-09-10', discipline: 'eventing'},
      {day: '2026-09-14'},
      {day: '2026-09-15', discipline: 'jumping'},
    ],
  });
  await row(page, '3 overdue plans').click();
  await expect(page.getByText('30 min done')).toBeVisible();
  await expect(page.getByText('1 h 30 min planned')).toBeVisible();
  await expect(row(page, 'Dressage')).toContainText('Overdue');
  await phone.inspect('schedule-overdue');

  await row(page, 'Dressage').click();
  await phone.inspect('plan-choices');
  await phone.tap('Move');
  await page.getByLabel('New date').fill('2026-09-18');
  await phone.inspect('plan-move');
  await phone.tap('Move plan');
  await expect(row(day(page, 'Tomorrow'), 'Dressage')).not.toContainText(
    'Overdue',
  );

  await row(page, 'Jumping').click();
  await phone.tap('Skip');
  await expect(row(page, 'Jumping')).toContainText('Skipped');
  await phone.tap('Skip all');
  await expect(row(page, 'Eventing')).toBeHidden();

  await phone.tap('Plan a session');
  await phone.choose('Farrier');
  await phone.tap('Save');
  await expect(row(day(page, 'Today'), 'Farrier')).toBeVisible();
  await expect(page.getByText('45 min planned', {exact: true})).toBeVisible();
  await phone.screenshot('schedule');
  await row(page, 'Farrier').click();
  await phone.tap('Delete plan');
  await phone.tap('Delete');
  await expect(page.getByRole('radio', {name: 'Today: 0 plans'})).toBeVisible();
});

test('"done" opens Manual Log filled in, and deleting the session reopens the plan', async ({
  phone,
  page,
}) => {
  await openOnThursday(phone, {
    plans: [{day: '2026-09-15', discipline: 'jumping', plannedMin: 50}],
  });
  await phone.openTab('Schedule');
  await phone.tap('Mark jumping done');
  await expect(page.getByLabel('Date', {exact: true})).toHaveValue(
    '2026-09-15',
  );
  await expect(phone.field('Minutes')).toHaveValue('50');
  await expect(page.getByRole('combobox', {name: 'Discipline'})).toHaveValue(
    'jumping',
  );
  await phone.slide('Effort', 5);
  await phone.tap('Save');
  await expect(phone.button('Edit session')).toBeVisible();
  await phone.tap('Back');
  await expect(row(page, 'Jumping')).toContainText('Done · 50 min');

  await row(page, 'Jumping').click();
  await phone.tap('Open session');
  await phone.tap('Delete session');
  await phone.tap('Delete');
  await expect(row(page, 'Jumping')).toContainText('Overdue');
});

test("saving a session offers its day's plan, and a logged session can be linked later", async ({
  phone,
  page,
}) => {
  await openOnThursday(phone, {plans: [{day: '2026-09-17', plannedMin: 60}]});
  await expect(row(page, 'Dressage Today')).toBeVisible();
  await logSession(phone);
  await expect(
    page.getByText('You planned 1 h of dressage for this day.'),
  ).toBeVisible();
  await phone.tap('Mark plan done');
  await phone.tap('Back');
  await expect(page.getByText('Nothing planned')).toBeVisible();

  await phone.openTab('Schedule');
  await row(page, 'Dressage').click();
  await phone.tap('Mark not done');
  await phone.tap('Mark dressage done');
  const offered = row(page.getByRole('dialog'), 'Hacking · 45 min');
  await expect(offered).toBeVisible();
  await phone.inspect('plan-link');
  await offered.click();
  await expect(row(page, 'Dressage')).toContainText('Done · 45 min');
});
