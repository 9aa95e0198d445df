import {simulateRoute} from '../../dev/routes/simulateRoute';
import {
  expectScreen,
  figure,
  finishRide,
  lookAt,
  prepareRide,
  rideUntil,
  saveRide,
} from './support/riding';
import {expect, test} from './support/test';

test('Finish is undone, and a forgotten Finish is trimmed in Review and later', async ({
  phone,
  page,
}) => {
  const route = simulateRoute([
    {kmh: 12, seconds: 600},
    {kmh: 0, seconds: 600},
  ]);
  await prepareRide(phone, {route});
  await phone.tap('Start');
  await rideUntil(phone, 1200);
  await finishRide(phone);
  await expectScreen(page, 'Review ride');
  await phone.set({route: simulateRoute([{kmh: 0, seconds: 60}])});
  await phone.tap('Resume');
  await expectScreen(page, 'Recording');
  await finishRide(phone);
  await expect(figure(page, 'Duration: 20 min')).toBeVisible();

  await page
    .getByRole('textbox', {name: 'Notes'})
    .fill('Typed before the trim');
  await phone.tap('Trim');
  await phone.tap('Cut the standing at both ends');
  await expect(figure(page, 'Duration: 10 min')).toBeVisible();
  await lookAt(phone, 'trim');
  await phone.tap('Keep this part');
  await saveRide(phone);
  await expect(figure(page, 'Duration: 10 min')).toBeVisible();
  await expect(figure(page, 'Distance: 2.0 km')).toBeVisible();
  await expect(page.getByText('Typed before the trim').last()).toBeVisible();

  await phone.tap('Trim');
  for (let taps = 0; taps < 4; taps += 1) {
    await phone.tap('Start 30 seconds later');
  }
  await phone.tap('Keep this part');
  await page.getByRole('dialog').getByRole('button', {name: 'Trim'}).click();
  await expectScreen(page, 'Hacking');
  await expect(figure(page, 'Duration: 8 min')).toBeVisible();
  await expect(figure(page, 'Distance: 1.6 km')).toBeVisible();
});
