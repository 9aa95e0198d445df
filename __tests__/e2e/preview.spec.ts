import {newRider} from './support/riders';
import {expect, test} from './support/test';

test('a second tab says why it cannot open the log, and opens it once the first is closed', async ({
  phone,
  page,
  context,
}) => {
  await phone.signIn(await newRider());
  await expect(
    page.getByRole('heading', {name: 'Horses', exact: true}),
  ).toBeVisible();

  const secondTab = await context.newPage();
  await secondTab.goto('phone.html');
  await expect(secondTab.getByText('open in another tab')).toBeVisible();

  await page.close();
  await secondTab.getByRole('button', {name: 'Try again'}).click();
  await expect(
    secondTab.getByRole('heading', {name: /^(Horses|Storm)$/}),
  ).toBeVisible();
});
