import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {target} from '../../../src/theme';

const CONTROLS = [
  'a[href], button, input, select, textarea',
  ...['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'].map(
    role => `[role=${role}]`,
  ),
].join();

const smallTargets = page =>
  page
    .locator(CONTROLS)
    .filter({visible: true})
    .evaluateAll(
      (controls, least) =>
        controls.flatMap(control => {
          const {width, height} = control.getBoundingClientRect();
          const name = control.ariaLabel ?? control.textContent;
          return Math.round(Math.min(width, height)) < least
            ? [`"${name}" is ${Math.round(width)}×${Math.round(height)}`]
            : [];
        }),
      target.thumb,
    );

/** Waits for a dialog to finish fading in. A spinner never ends, and is not waited for. */
export const animationsEnded = page =>
  page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({playState, effect}) =>
          playState !== 'running' || effect.getTiming().iterations === Infinity,
      ),
  );

export const expectAccessible = async page => {
  await animationsEnded(page);
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    // Landmarks and heading ranks belong to web pages. A phone's screen has neither.
    .disableRules(['region', 'landmark-one-main', 'page-has-heading-one'])
    .analyze();
  const faults = violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${html} ${failureSummary}`),
  );
  expect([...faults, ...(await smallTargets(page))]).toEqual([]);
};
