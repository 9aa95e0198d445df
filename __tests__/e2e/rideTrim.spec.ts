import {simulateRoute} from '../../dev/routes/simulateRoute';
import {finishRide, prepareRide, rideUntil, saveRide} from './support/riding';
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
  await phone.expectScreen('Review ride');
  await phone.set({route: simulateRoute([{kmh: 0, seconds: 60}])});
  await phone.tap('Resume');
  await phone.expectScreen('Recording');
  await finishRide(phone);
  await expect(phone.figure('Duration: 20 min')).toBeVisible();

  await phone.field('Notes').fill('Typed before the trim');
  await phone.tap('Trim');
  await phone.tap('Cut the standing at both ends');
  await expect(phone.figure('Duration: 10 min')).toBeVisible();
  await phone.inspect('trim');
  await phone.tap('Keep this part');
  await saveRide(phone);
  await expect(phone.figure('Duration: 10 min')).toBeVisible();
  await expect(phone.figure('Distance: 2.0 km')).toBeVisible();
  await expect(page.getByText('Typed before the trim').last()).toBeVisible();

  await phone.tap('Trim');
  for (let taps = 0; taps < 4; taps += 1) {
    await phone.tap('Start 30 seconds later');
  }
  await phone.tap('Keep this part');
  await phone.answer('Trim');
  await phone.expectScreen('Hacking');
  await expect(phone.figure('Duration: 8 min')).toBeVisible();
  await expect(phone.figure('Distance: 1.6 km')).toBeVisible();
});
