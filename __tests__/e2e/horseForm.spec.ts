import sharp from 'sharp';
import {newRider} from '../support/riders';
import {expect, test} from './support/test';

test('a horse and its photo are saved, and reach a second phone', async ({
  phone,
  page,
  secondPhone,
}) => {
  const rider = await newRider({horses: []});
  await phone.signIn(rider);
  await phone.tap('Add horse');
  await phone.screenshot('horse-form');
  await phone.field('Trot').fill('');
  await phone.tap('Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a name.',
    'Enter a speed that a horse can go.',
  ]);
  await expect(page.getByText('Enter a name.')).toBeInViewport();

  await phone.field('Name').fill('Bris');
  await phone.field('Birth year').fill('2015');
  await phone.choose('Endurance');
  await phone.choose('Pony');
  await phone.screenshot('horse-form-paces');
  const chooser = page.waitForEvent('filechooser');
  await phone.tap('Add photo');
  await (
    await chooser
  ).setFiles({
    name: 'bris.png',
    mimeType: 'image/png',
    buffer: await sharp({
      create: {width: 900, height: 600, channels: 3, background: 'sienna'},
    })
      .png()
      .toBuffer(),
  });
  await expect(page.getByRole('button', {name: 'Remove photo'})).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Save');
  await expect(phone.heading('Bris')).toBeVisible();

  await secondPhone.signIn(rider);
  await expect(
    secondPhone.page.locator('img[src^="data:image/jpeg"]'),
  ).toBeAttached();
  await secondPhone.tap('Edit Bris');
  await expect(secondPhone.field('Birth year')).toHaveValue('2015');
  await expect(secondPhone.field('Trot')).toHaveValue('15');
});

test('deleting a horse asks first', async ({phone}) => {
  await phone.signIn(
    await newRider({premium: true, horses: [{sessions: [{}]}, {name: 'Bris'}]}),
  );
  await phone.tap('Edit Storm');
  await phone.field('Breed').fill('Arabian');
  await phone.tap('Delete horse');
  await phone.tap('Cancel');
  await phone.tap('Delete horse');
  await phone.screenshot('horse-delete');
  await phone.tap('Delete');
  await expect(phone.button(/^Edit /)).toHaveAccessibleName('Edit Bris');
});
