import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import type {Phone} from './phone';

/** The last variant matches the default state, so a test can continue after an audit. */
const VARIANTS = [
  {
    name: 'narrow',
    width: 320,
    height: 640,
    colorScheme: 'light',
    textSize: 'largest',
  },
  {
    name: 'dark',
    width: 430,
    height: 900,
    colorScheme: 'dark',
    textSize: 'standard',
  },
  {
    name: 'light',
    width: 390,
    height: 844,
    colorScheme: 'light',
    textSize: 'standard',
  },
] as const;

/** Longer than a sheet takes to animate to its new height. */
const SETTLE_TIME_MS = 500;

/**
 * Checks the current screen with axe and for clipped content, in each variant.
 * With SCREENSHOT_DIRECTORY set, also saves `<screenName>-<variant>.png` there.
 */
export async function expectAccessibleScreen(phone: Phone, screenName: string) {
  const {page} = phone;
  for (const {name, width, height, colorScheme, textSize} of VARIANTS) {
    await page.setViewportSize({width, height});
    await page.emulateMedia({colorScheme});
    await phone.setTextSize(textSize);
    await page.waitForTimeout(SETTLE_TIME_MS);

    if (process.env.SCREENSHOT_DIRECTORY) {
      await page.screenshot({
        path: `${process.env.SCREENSHOT_DIRECTORY}/${screenName}-${name}.png`,
      });
    }
    expect
      .soft(
        await findClippedElements(page),
        `${screenName} (${name}) is clipped`,
      )
      .toEqual([]);
    if (name !== 'narrow') {
      expect
        .soft(
          await findSeriousViolations(page),
          `${screenName} (${name}) fails axe`,
        )
        .toEqual([]);
    }
  }
}

async function findSeriousViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .include('#app')
    .setLegacyMode()
    // A rule for desktop keyboards. A phone's screen reader scrolls a view without focusing it.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
}

/** Lists the text and controls that cross a side of the screen outside a horizontal scroll view. */
function findClippedElements(page: Page) {
  return page
    .locator('#app :is([dir], input, [role=button], [role=img])')
    .evaluateAll(elements =>
      elements
        .filter(element => {
          for (
            let ancestor = element.parentElement;
            ancestor;
            ancestor = ancestor.parentElement
          ) {
            if (getComputedStyle(ancestor).overflowX === 'auto') {
              return false;
            }
          }
          const {left, right} = element.getBoundingClientRect();
          return (
            element.checkVisibility({visibilityProperty: true}) &&
            (left < -1 || right > innerWidth + 1)
          );
        })
        .map(element => element.ariaLabel ?? element.textContent),
    );
}
