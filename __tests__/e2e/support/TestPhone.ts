import {expect} from '@playwright/test';
import {join} from 'node:path';
import {PHONE_EVENT} from '../../../dev/browser/phoneEvents';
import {TEST_PASSWORD} from '../../../dev/logins';
import {animationsEnded, expectAccessible} from './accessibility';
import {Finders} from './Finders';

const SLIDER_THUMB = 28;
const SMALL_PHONE = {width: 320, height: 568};

/** What the browser and Firestore print when a request fails. The app shows its own message. */
const FAILED_REQUESTS = [
  /^Failed to load resource/,
  /cleardot\.gif/,
  /Could not reach Cloud Firestore backend/,
];

/** One phone with the app on it: a page in a browser context of its own. */
export class TestPhone extends Finders {
  /** What the app asked of the system, as `{kind, detail}`. */
  events = [];
  errors = [];
  allowed = [...FAILED_REQUESTS];

  constructor(page) {
    super(page);
    page.on('pageerror', error => this.errors.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error') {
        this.errors.push(message.text());
      }
    });
  }

  async install() {
    await this.page.exposeFunction('noteEvent', event =>
      this.events.push(event),
    );
    await this.page.addInitScript(
      name => window.addEventListener(name, e => window.noteEvent(e.detail)),
      PHONE_EVENT,
    );
    await this.restart();
  }

  /** Ends the app with no warning and starts it again. The phone keeps its data and conditions. */
  async restart() {
    await this.page.goto('phone.html');
  }

  /** Signs in through the screen, which leads to Horses. */
  async signIn({email}) {
    const password = this.page.getByLabel('Password', {exact: true});
    await this.field('Email').fill(email);
    await password.fill(TEST_PASSWORD);
    await this.tap('Sign in');
    await expect(password).toBeHidden();
  }

  /** Signs in, goes on to Horse Home and waits for the whole log. */
  async openHorse(rider, name) {
    await this.openArrivingHorse(rider, name);
    await expect(this.shown(/^Downloading sessions/)).toBeHidden();
  }

  async openArrivingHorse(rider, name = rider.logs[0].horse.name) {
    await this.signIn(rider);
    await this.page.getByRole('button', {name}).first().click();
    await expect(this.page.getByRole('heading', {name})).toBeVisible();
  }

  tap(name) {
    return this.button(name).click();
  }

  /** Taps a button of the open dialog. */
  answer(name) {
    return this.page.getByRole('dialog').locator(this.button(name)).click();
  }

  choose(name) {
    return this.page.getByRole('radio', {name}).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', {name}).click();
  }

  async slide(name, value) {
    const slider = this.page.getByRole('slider', {name, exact: true});
    // The slider learns its width a moment after it appears.
    await expect(async () => {
      const min = Number(await slider.getAttribute('aria-valuemin'));
      const max = Number(await slider.getAttribute('aria-valuemax'));
      const {width, height} = await slider.boundingBox();
      const along = ((value - min) / (max - min)) * (width - SLIDER_THUMB);
      await slider.click({
        position: {x: SLIDER_THUMB / 2 + along, y: height / 2},
      });
      await expect(slider).toHaveAttribute('aria-valuenow', String(value), {
        timeout: 1000,
      });
    }).toPass({timeout: 15_000});
  }

  /** Changes what the dev panel changes: see dev/standIns/conditions.ts. */
  set(conditions) {
    return this.page.evaluate(
      changes => window.standIns.set(changes),
      conditions,
    );
  }

  /** While it is full, SQLite refuses every insert. */
  setStorageFull(full) {
    return this.page.evaluate(refuses => {
      window.postToWorker ??= Worker.prototype.postMessage;
      Worker.prototype.postMessage = function (message) {
        if (refuses && /"insert /i.test(JSON.stringify(message))) {
          throw new Error('database or disk is full');
        }
        window.postToWorker.call(this, message);
      };
    }, full);
  }

  renewPremium() {
    return this.page.evaluate(() => window.standIns.renewPremium());
  }

  expirePremium() {
    return this.page.evaluate(() => window.standIns.expirePremium());
  }

  expectScreen(name) {
    return expect(this.heading(name)).toBeVisible({timeout: 60_000});
  }

  /** Checks that the screen is accessible, and takes its screenshots. */
  async inspect(name) {
    await this.expectAccessible();
    await this.screenshot(name);
  }

  /** axe finds no violation, and each control is large enough for a thumb. */
  expectAccessible() {
    return expectAccessible(this.page);
  }

  /** Lets a console error that the test causes on purpose pass. */
  allowError(pattern) {
    this.allowed.push(pattern);
  }

  expectCleanConsole() {
    expect(
      this.errors.filter(text => !this.allowed.some(rule => rule.test(text))),
      'console errors',
    ).toEqual([]);
  }

  /** When CANTERLINE_SCREENSHOTS names a folder, saves the screen there, on a usual and a small phone. */
  async screenshot(name) {
    const folder = process.env.CANTERLINE_SCREENSHOTS;
    for (const size of folder ? [SMALL_PHONE, this.page.viewportSize()] : []) {
      await this.page.setViewportSize(size);
      await this.page.waitForTimeout(300);
      await animationsEnded(this.page);
      await this.page.screenshot({
        path: join(folder, `${name}-${size.width}.png`),
      });
    }
  }
}
