import assert from 'node:assert/strict';
import axe from 'axe-core';

const TOUCH_TARGET = 44;
const CONTROLS = ['button', 'tab', 'switch', 'checkbox', 'radio']
  .map(role => `[role=${role}]`)
  .join();

/** Fails on a serious axe finding, or on a control too small for a thumb. */
export async function expectAccessible(page) {
  // Text that is still fading in would be judged by its half-way colour.
  await page.waitForTimeout(700);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
    );
  assert.deepEqual(serious, []);

  const small = await page.$$eval(
    CONTROLS,
    (controls, least) =>
      controls
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < least,
        )
        .map(control => control.ariaLabel ?? control.textContent),
    TOUCH_TARGET,
  );
  assert.deepEqual(small, []);
}
