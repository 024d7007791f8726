import AxeBuilder from '@axe-core/playwright';
import { listLayoutFaults } from './layoutFaults';

const TRANSITION_MS = 600;

export function waitForTransition(page) {
  return page.waitForTimeout(TRANSITION_MS);
}

async function listAxeFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
    );
}

/** Lists the serious axe violations and the layout faults of the current screen. */
export async function listScreenFaults(page) {
  return [
    ...(await listAxeFaults(page)),
    ...(await page.evaluate(listLayoutFaults)),
  ];
}
