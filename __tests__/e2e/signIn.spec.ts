import {randomUUID} from 'node:crypto';
import {TEST_PASSWORD} from '../../dev/logins';
import {newRider} from '../support/riders';
import {expect, test} from './support/test';

const type = async (page, email, secret) => {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill(secret);
};

test('signing up checks each field, and then asks for a horse', async ({
  phone,
  page,
}) => {
  await phone.tap('Create account');
  await type(page, 'no address', 'short');
  await phone.tap('Sign up');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter your email address.',
    'Use at least 8 characters.',
  ]);
  await phone.inspect('sign-up');

  await type(page, ` ${randomUUID()}@example.com `, TEST_PASSWORD);
  await phone.tap('Sign up');
  await expect(phone.button('Add horse')).toBeVisible();
});

test('a refused or unreachable sign-in says why in plain words', async ({
  phone,
  page,
}) => {
  const {email} = await newRider();
  await phone.screenshot('sign-in');
  await type(page, email, 'not the right one');
  await phone.tap('Sign in');
  await expect(page.getByRole('alert')).toHaveText(
    'The email or password is wrong.',
  );
  await phone.expectAccessible();

  await phone.set({airplaneMode: true});
  await phone.tap('Sign in');
  await expect(page.getByRole('alert')).toHaveText(/^No connection/);
});

test('a stalled sign-in spins, and offers "Try again" after 15 s', async ({
  phone,
  page,
}) => {
  await type(page, (await newRider()).email, TEST_PASSWORD);
  await page.clock.install();
  await page.route(/signInWithPassword/, () => {}, {times: 1});
  await phone.tap('Sign in');
  await expect(page.getByRole('progressbar')).toBeVisible();

  await page.clock.fastForward(15_000);
  await phone.tap('Try again');
  await expect(phone.heading('Horses')).toBeVisible();
});

test('a reset link is sent to the typed address', async ({phone, page}) => {
  const {email} = await newRider();
  await phone.tap('Forgot password?');
  await phone.field('Email').fill(email);
  await phone.inspect('reset');
  const answer = page.waitForResponse(/sendOobCode/);
  await phone.tap('Send link');
  expect(await (await answer).json()).toMatchObject({email});
  await expect(page.getByRole('alert')).toContainText('the link is on its way');
});
