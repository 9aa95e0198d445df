import {dayOf, shiftDay} from '../../src/training/days';
import {newRider} from '../support/riders';
import {expect, test} from './support/test';

const openInsights = async (phone, sessions) => {
  await phone.openHorse(await newRider({premium: true, horses: [{sessions}]}));
  await phone.openTab('Insights');
};

const expectWords = async (page, sentences) => {
  for (const words of sentences) {
    await expect(page.getByText(words)).toBeVisible();
  }
};

test('each season card of a new horse says what it lacks', async ({
  phone,
  page,
}) => {
  await openInsights(phone, []);
  await expectWords(page, [
    '0 of 3 rides with a V140',
    '0 of 3 rides with a recovery',
    '0 of 35 days of history',
    'Nothing is logged in the last 5 weeks.',
  ]);
  await phone.expectAccessible();
});

test('a season shows its trends, load and mix of work', async ({
  phone,
  page,
}) => {
  await openInsights(
    phone,
    [0, 1, 2, 3, 4, 5].map(weeksAgo => ({
      day: shiftDay(dayOf(Date.now()), -2 - weeksAgo * 7),
      discipline: weeksAgo === 0 ? 'jumping' : 'hacking',
      durationSec: 3600,
      effort: weeksAgo === 0 ? 6 : 4,
      v140Kmh: 24 - weeksAgo,
      v200Kmh: 36,
      recoveryHr: 56 + weeksAgo * 2,
    })),
  );
  await expectWords(page, [
    'V140 rose from about 19.5 km/h to 23.5 km/h over 6 rides',
    'V200 began and ended near 36.0 km/h',
    'fell from about 65 bpm to 57 bpm',
    'Load in the last 7 days was 50% above the average of the 4 weeks before.',
    'Hacking took 80% of the 5 h logged',
  ]);
  await expect(phone.group('Rest days: 6 of 7')).toBeVisible();
  await expect(page.getByRole('img', {name: /^V140 rose/})).toBeVisible();
  await phone.expectAccessible();
});
