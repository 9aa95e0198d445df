import {newRider} from '../support/riders';
import {expect, test} from './support/test';

test('miles apply to what is shown and to what is typed', async ({phone}) => {
  await phone.openHorse(
    await newRider({
      horses: [{sessions: [{distanceM: 16093, durationSec: 3600}]}],
    }),
  );
  await phone.openTab('Log');
  await phone.tap('Settings');
  await phone.choose('Miles');
  await phone.inspect('settings');
  await phone.tap('Back');

  await phone.tap(/^Dressage.*10\.0 mi/);
  await phone.tap('Edit session');
  await phone.field('Distance (mi)').fill('12,5');
  await phone.tap('Save');
  await expect(phone.group('Average speed: 12.5 mph')).toBeVisible();
});

test("zone limits must ascend, and show in the horse's pulse", async ({
  phone,
  page,
}) => {
  await phone.openHorse(await newRider());
  await phone.tap('Settings');
  const zones = phone.button(/^Heart rate zones/);
  await zones.click();
  await expect(page.getByText('132–153 bpm')).toBeVisible();
  await phone.inspect('zones');

  const second = phone.field('Z2');
  await second.fill('75');
  await phone.tap('Save');
  await expect(page.getByRole('alert')).toHaveText(
    'Each zone must begin above the one before it.',
  );
  await second.fill('50');
  await expect(page.getByText('110–153 bpm')).toBeVisible();
  await phone.tap('Save');
  await expect(zones).toContainText('50%, 70%, 80%, 90%');
});
