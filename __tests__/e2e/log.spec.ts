import {shiftDay} from '../../src/training/days';
import {newRider} from '../support/riders';
import {expect, test} from './support/test';

const openLog = async (phone, rider) => {
  await phone.openHorse(await newRider(rider));
  await phone.openTab('Log');
};

test('an empty Log says so, with both start buttons', async ({phone, page}) => {
  await openLog(phone);
  await expect(page.getByRole('heading')).toHaveText([
    'Log',
    'No sessions yet',
  ]);
  await expect(phone.button(/^(Start ride|Log manually)$/)).toHaveCount(2);
  await phone.inspect('log-empty');
});

test('the Log filters by horse, discipline, dates and notes, with week totals', async ({
  phone,
  page,
}) => {
  await openLog(phone, {
    premium: true,
    horses: [
      {
        sessions: [
          {
            day: '2026-09-16',
            discipline: 'hacking',
            distanceM: 12500,
            durationSec: 5400,
            notes: 'Calm past the tractor',
          },
          {day: '2026-09-14'},
          {day: '2026-09-02'},
        ],
      },
      {
        name: 'Northern Lights of the Far Western Isles',
        sessions: [
          {
            day: '2026-09-15',
            discipline: 'endurance',
            kind: 'competition',
            durationSec: 37500,
            distanceM: 160000,
          },
        ],
      },
    ],
  });
  const rows = phone.button(/, 10:00/);
  await expect(rows).toHaveCount(3);
  await expect(page.getByText('2 sessions · 2.25 h · 12.5 km')).toBeVisible();

  await phone.tap('Storm');
  await phone.inspect('log-horses');
  await phone.choose('All horses');
  await expect(rows).toHaveCount(4);
  await phone.inspect('log');

  await phone.tap('Discipline');
  await phone.choose('Dressage');
  await expect(rows).toHaveCount(2);
  await phone.tap('Dates');
  await page.getByLabel('First day').fill('2026-09-01');
  await page.getByLabel('Last day').fill('2026-09-02');
  await phone.inspect('log-dates');
  await phone.tap('Show these dates');
  await expect(rows).toHaveText([/Wed 2 Sep/]);

  const search = phone.field('Search notes');
  await search.fill('TRACTOR');
  await phone.screenshot('log-no-match');
  await phone.tap('Clear filters');
  await expect(rows).toHaveCount(4);
  await search.fill('TRACTOR');
  await expect(rows).toHaveText([/Calm past the tractor/]);
});

test('scrolling reaches the oldest session, with few rows drawn at a time', async ({
  phone,
  page,
}) => {
  const sessions = Array.from({length: 120}, (_, age) => ({
    day: shiftDay('2026-09-14', -age),
    notes: `Number ${age}`,
  }));
  await openLog(phone, {horses: [{sessions}]});
  const rows = phone.button(/Number/);
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('Number 119')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [50]});
  expect(await rows.count()).toBeLessThan(40);
});
