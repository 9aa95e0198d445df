import {enduranceRoute, hackRoute} from '../../dev/routes/routes';
import {samplesOf} from '../../src/training/ride/samplesOf';
import {newRider} from '../support/riders';
import {expect, test} from './support/test';

const openMap = async (phone, route, account) => {
  const {samples} = samplesOf(route);
  const horses = [{sessions: [{samples}]}];
  await phone.openHorse(await newRider({...account, horses}), 'Storm');
  await phone.openTab('Log');
  await phone.tap(/14 Sep/);
  return phone.page.getByRole('img', {name: /^Map of the ride/});
};

test('a saved ride has a summary, marks and a scale in the unit of the rider', async ({
  phone,
}) => {
  const map = await openMap(phone, enduranceRoute(5), {units: 'mi'});
  await expect(map).toHaveAccessibleName(
    /^Map of the ride: 4\d\.\d mi with 1 pause, finishing at the start\.$/,
  );
  await phone.screenshot('map-endurance');
  await expect(map.getByText(/^\d+ mi$/)).toBeVisible();
  await expect(map.getByText('10', {exact: true})).toBeVisible();
});

test('the enlarged map is dragged, and zoomed out to the bundled tiles', async ({
  phone,
  page,
}) => {
  await (await openMap(phone, hackRoute(60))).waitFor();
  await phone.screenshot('map-hack');
  await phone.tap('Enlarge map');
  const dialog = page.getByRole('dialog', {name: 'Map'});
  const mark = dialog.getByText('5', {exact: true});
  const before = await mark.boundingBox();
  await phone.expectAccessible();

  await page.mouse.move(150, 400);
  await page.mouse.down();
  await page.mouse.move(190, 340);
  await page.mouse.up();
  await expect
    .poll(() => mark.boundingBox())
    .toMatchObject({
      x: expect.closeTo(before.x + 40, 0),
      y: expect.closeTo(before.y - 60, 0),
    });
  await phone.tap('Show the whole ride');
  await expect.poll(() => mark.boundingBox()).toEqual(before);
  await phone.screenshot('map-full');

  const tile = page.waitForResponse('**/tiles/world/4/7/5.png');
  for (let step = 0; step < 6; step++) {
    await phone.tap('Zoom out');
  }
  expect((await tile).headers()['content-type']).toBe('image/png');
  await expect(dialog.getByText('Made with Natural Earth')).toBeVisible();
  await phone.screenshot('map-world');

  await phone.tap('Close map');
  await expect(dialog).toBeHidden();
});
