import {test as base} from '@playwright/test';
import {TestPhone} from './TestPhone';

export {expect} from '@playwright/test';

export const test = base.extend({
  /** A phone on Sign in. Its page is the test's `page`. */
  phone: async ({page}, provide) => {
    const phone = new TestPhone(page);
    await phone.install();
    await provide(phone);
    phone.expectCleanConsole();
  },

  /** Another phone, which shares only the server with the first. */
  secondPhone: async ({browser}, provide) => {
    const context = await browser.newContext();
    const phone = new TestPhone(await context.newPage());
    await phone.install();
    await provide(phone);
    await context.close();
    phone.expectCleanConsole();
  },
});
