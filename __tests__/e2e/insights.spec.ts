import {shades} from '../../src/theme';
import {logSession} from './support/journeys';
import {expect, test} from './support/test';
import {openOnThursday} from './support/thursday';

const TOO_FEW = 'Rate a few more sessions to see insights';
const WORKED = {
  sessions: [
    {day: '2026-09-15'},
    {
      day: '2026-09-08',
      durationSec: 1200,
      bpmSeconds: {lowestBpm: 131, seconds: [600, 600]},
    },
    {day: '2026-09-09', durationSec: 4200, effort: 4},
  ],
};

test('acceptance 9: three jumping sessions make take-off a development point and approach a strength', async ({
  phone,
  page,
}) => {
  await openOnThursday(phone);
  for (let logged = 0; logged < 3; logged += 1) {
    await phone.openTab('Insights');
    await expect(page.getByText(TOO_FEW)).toBeVisible();
    await phone.openTab('Horse');
    await logSession(phone, {
      discipline: 'Jumping',
      ratings: {'Take-off': 2, Approach: 5},
    });
    await phone.tap('Back');
  }
  await page.getByRole('button', {name: 'Top strength Approach'}).click();
  await expect(phone.group('Strengths')).toContainText(
    'Approach5.0 / 5 · 3 ratings',
  );
  await expect(phone.group('Development points')).toContainText(
    /Take-off2.0 \/ 5 · 3 ratings.*Steady/,
  );
  await expect(phone.group('Strengths')).not.toContainText('Take-off');
  await expect(phone.group('Development points')).not.toContainText('Approach');
  await phone.inspect('insights');

  await phone.tap('Set a goal');
  await phone.inspect('goal-form-score');
  await phone.tap('Save');
  await expect(phone.button(/^Take-off at 2.5/)).toContainText('2.0 / 2.5');
  await phone.openTab('Insights');
  await expect(page.getByRole('button', {name: 'Edit goal'})).toBeVisible();
});

test('equal aspects read "Evenly rated", and a filter can leave one or none', async ({
  phone,
  page,
}) => {
  const sessions = [1, 2, 3].flatMap(() => [
    {ratings: {rhythm: 4, contact: 3}},
    {discipline: 'jumping', ratings: {rhythm: 2}},
  ]);
  await openOnThursday(phone, {sessions});
  await phone.openTab('Insights');
  await expect(phone.group('Evenly rated')).toContainText(
    'Rhythm3.0 / 5 · 6 ratings',
  );
  await phone.screenshot('insights-even');

  await phone.tap('Discipline');
  await phone.choose('Jumping');
  await expect(page.getByText('2.0 / 5 · 3 ratings')).toBeVisible();
  await expect(
    phone.group(/Evenly rated|Strengths|Development points/),
  ).toHaveCount(0);

  await phone.tap('Jumping');
  await phone.choose('Hacking');
  await expect(page.getByText(TOO_FEW)).toBeVisible();
});

test('Premium charts 12 weeks of hours, the zones, and each intensity scale by itself', async ({
  phone,
  page,
}) => {
  await openOnThursday(phone, WORKED, {premium: true});
  await phone.openTab('Insights');
  await expect(phone.group('Weekly total')).toContainText('0.75 h');
  await expect(
    page.getByLabel(`oldest first: ${'0 h, '.repeat(10)}1.5 h, 0.75 h.`),
  ).toBeVisible();
  await expect(phone.group('Z2, 132–153 bpm: 10 min')).toBeVisible();
  await expect(phone.group('No heart rate: 1 h 55 min')).toBeVisible();
  await expect(phone.group('Effort score: 135')).toBeVisible();
  await phone.expectAccessible();

  const earlierWeeks = page
    .getByLabel(/^Training hours in each/)
    .locator(`rect[fill="${shades[2]}"]`);
  await earlierWeeks.last().click({force: true});
  await expect(phone.group('Weekly total')).toContainText('1.5 h');
  await page.getByRole('button', {name: 'Previous week'}).last().click();
  await expect(phone.group('Effort score: 140')).toBeVisible();
  await phone.choose('By heart rate');
  await expect(phone.group('Heart rate score: 30')).toBeVisible();
  await expect(phone.group('Sessions on this scale: 1 of 2')).toBeVisible();
  await phone.screenshot('insights-intensity');
});

test("a free rider's locked preview holds none of the figures, and leads to the Paywall", async ({
  phone,
  page,
}) => {
  await openOnThursday(phone, WORKED);
  await expect(page.getByRole('img', {name: '0.75 h this week'})).toBeVisible();
  await phone.openTab('Insights');
  await expect(page.getByText('Hours, zones and intensity')).toBeVisible();
  await expect(
    page.getByText(/\d h|bpm|score/).filter({visible: true}),
  ).toHaveCount(0);
  await expect(page.getByLabel(/oldest first|Weekly total|bpm/)).toHaveCount(0);
  await phone.inspect('insights-empty');
  await phone.tap('Unlock with Premium');
  await expect(phone.heading(/Premium|Paywall/).first()).toBeVisible();
});
