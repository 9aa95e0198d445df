import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {target} from '../../../src/theme';

const CONTROLS = [
  'a[href], button, input, select, textarea',
  ...['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'].map(
    role => `[role=${role}]`,
  ),
].join();

/** Finds and measures in one step, so that no control can leave the page in between. */
const smallTargets = page =>
  page.evaluate(
    ([selector, least]) =>
      [...document.querySelectorAll(selector)]
        .filter(control => control.checkVisibility({visibilityProperty: true}))
        .flatMap(control => {
          const {width, height} = control.getBoundingClientRect();
          const name = control.ariaLabel ?? control.textContent;
          const side = Math.min(width, height);
          return side > 0 && Math.round(side) < least
            ? [`"${name}" is ${Math.round(width)}×${Math.round(height)}`]
            : [];
        }),
    [CONTROLS, target.thumb],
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
