import {allOnServer} from '../support/server';
import {logSession} from './support/journeys';
import {expect, test} from './support/test';
import {openOnThursday} from './support/thursday';

const goalRow = (page, name) => page.getByRole('button', {name});

test('acceptance 12: three sessions this week achieve a goal of three a week', async ({
  phone,
  page,
}) => {
  await openOnThursday(phone);
  await phone.openTab('Goals');
  await expect(page.getByText('No goals yet')).toBeVisible();
  await phone.inspect('goals-empty');
  await phone.tap('Add a goal');
  await phone.field('Target').fill('3');
  await phone.button('Save').dblclick();
  const goal = goalRow(page, '3 sessions a week');

  for (const [logged, day] of [
    '2026-09-14',
    '2026-09-16',
    '2026-09-17',
  ].entries()) {
    await phone.openTab('Horse');
    await expect(goal).toContainText(`${logged} / 3 sessions`);
    await expect(goal).not.toContainText('Achieved');
    await logSession(phone, {day});
    await phone.tap('Back');
  }
  await expect(goal).toContainText('Achieved');
  await goal.click();
  await expect(goal).toContainText(/3 \/ 3 sessions this week.*Achieved/);

  await page.clock.fastForward(4 * 24 * 3600_000);
  await expect(goal).toContainText(/0 \/ 3 sessions this weekMet 1 of 1 week/);
});

test('a distance goal is typed in miles, synced, edited, archived and deleted', async ({
  phone,
  page,
}) => {
  const rider = await openOnThursday(
    phone,
    {sessions: [{day: '2026-09-02', distanceM: 16_093.44}]},
    {units: 'mi'},
  );
  await phone.openTab('Goals');
  await phone.tap('Add a goal');
  await phone.choose('Distance');
  await phone.tap('Save');
  await expect(page.getByText('Enter a target above 0.')).toBeVisible();
  await phone.field('Target (mi)').fill('12,5');
  await page.getByRole('checkbox', {name: 'Set a deadline'}).click();
  await page.getByLabel('Deadline', {exact: true}).fill('2026-12-31');
  await phone.inspect('goal-form');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await expect(goalRow(page, '12.5 mi a month')).toContainText(
    /until 31 Dec 2026.*10 \/ 12.5 mi this month/,
  );
  const uploaded = () => allOnServer('goals', 'ownerId', rider.id);
  await expect
    .poll(async () => (await uploaded())[0]?.target ?? 0)
    .toBeCloseTo(20.1168, 6);

  await goalRow(page, '12.5 mi a month').click();
  await expect(phone.field('Target')).toHaveValue('12.5');
  await phone.field('Target').fill('10');
  await phone.tap('Save');
  const goal = goalRow(page, '10 mi a month');
  await expect(goal).toContainText(/until 31 Dec 2026.*Achieved/);

  await goal.click();
  await phone.tap('Archive');
  await phone.tap('Show archived (1)');
  await expect(goal).not.toContainText('Achieved');
  await goal.click();
  await phone.tap('Restore');
  await expect(goal).toContainText('Achieved');
  await goal.click();
  await phone.tap('Delete goal');
  await phone.tap('Delete');
  await expect(page.getByText('No goals yet')).toBeVisible();
});

test('goals are grouped by how they stand, each with its record', async ({
  phone,
  page,
}) => {
  await openOnThursday(phone, {
    sessions: ['07-28', '08-04', '08-18', '09-01', '09-15'].map(day => ({
      day: `2026-${day}`,
      distanceM: 9000,
      ratings: {contact: 3},
    })),
    goals: [
      {type: 'hoursPerWeek', target: 0.75, startDay: '2026-07-27'},
      {
        type: 'aspectScore',
        aspect: 'contact',
        discipline: 'dressage',
        period: 'total',
        target: 4,
      },
      {
        type: 'distanceKm',
        period: 'total',
        target: 50,
        startDay: '2026-08-01',
        deadline: '2026-09-14',
      },
      {startDay: '2026-10-05'},
    ],
  });
  await phone.openTab('Goals');
  await expect(page.getByRole('heading')).toHaveText([
    'Goals',
    'In progress',
    'Achieved',
    'Starting later',
    'Expired',
  ]);
  await expect(goalRow(page, '0.75 h a week')).toContainText(
    'Met 5 of 8 weeks',
  );
  await expect(goalRow(page, 'Contact at 4.0')).toContainText('3.0 / 4.0');
  await expect(goalRow(page, '50 km in total')).toContainText(
    /27 \/ 50 km.*Expired/,
  );
  await phone.inspect('goals');
});
