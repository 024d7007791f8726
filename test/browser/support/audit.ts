import { expect } from '@playwright/test';
import { listLayoutFaults } from './layoutFaults';

const TRANSITION_MS = 600;

export function waitForTransition(page) {
  return page.waitForTimeout(TRANSITION_MS);
}

async function listAxeFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const violations = await page.evaluate(
    async () =>
      (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
    );
}

/** Checks the current screen for layout faults and serious axe violations. */
export async function expectNoScreenFaults(page, message?) {
  // Polled, because a sheet is out of reach while it slides in.
  await expect.poll(() => page.evaluate(listLayoutFaults), message).toEqual([]);
  expect(await listAxeFaults(page), message).toEqual([]);
}
