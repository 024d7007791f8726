import {
  expectNoScreenFaults,
  waitForTransition,
} from '../../browser/support/audit';
import {
  API_PATTERN,
  test as browserTest,
  expect,
} from '../../browser/support/fixtures';
import { ACCOUNT_BUILDERS } from './accounts';

const test = browserTest.extend({ display: [{}, { option: true }] });

/** The step from which requests stall or fail. As the first step, it precedes the app's start. */
export const NETWORK_FAULT = Symbol('network fault');

const NETWORK_FAULTS = {
  loading: {
    handleApiRoute: () => {},
    findIndicator: ({ page }) =>
      page.getByRole('progressbar', { includeHidden: true }),
  },
  error: {
    handleApiRoute: route => route.fulfill({ status: 503 }),
    findIndicator: phone => phone.findText('Lovage is having trouble'),
  },
  offline: {
    handleApiRoute: route => route.abort(),
    findIndicator: phone => phone.findText("You're offline"),
  },
};

async function runStep(phone, step, fault) {
  if (step === NETWORK_FAULT) {
    if (fault) {
      await phone.page.waitForLoadState('networkidle');
      await phone.page.route(API_PATTERN, fault.handleApiRoute);
    }
  } else if (typeof step === 'function') {
    await step(phone);
  } else {
    await phone.tap(...[step].flat());
  }
}

function defineAudit(name, scenario, fault?) {
  const {
    account = 'guest',
    steps = [],
    expectedText,
    spinnerCount = 0,
    ...phoneOptions
  } = scenario;
  const failsAtStart = steps[0] === NETWORK_FAULT && steps.length === 1;

  test(name, async ({ server, openPhone, display }, { project }) => {
    const phone = await openPhone({
      ...display,
      handleApiRoute: failsAtStart ? fault?.handleApiRoute : undefined,
      user: await ACCOUNT_BUILDERS[account](server),
      ...phoneOptions,
    });
    const { page } = phone;
    await phone.findByRole('button').first().waitFor();
    for (const step of failsAtStart ? [] : steps) {
      await runStep(phone, step, fault);
    }

    await (fault
      ? expect(fault.findIndicator(phone).last()).toBeVisible()
      : expect(phone.findByRole('progressbar', 'Loading')).toHaveCount(
          spinnerCount,
        ));
    if (expectedText) {
      await expect(phone.findText(expectedText)).toBeVisible();
    }
    await waitForTransition(page);
    await page.screenshot({ path: `.dev/screens/${project.name}/${name}.png` });
    await expectNoScreenFaults(page);
  });
}

/**
 * Opens `path` as `account` and runs `steps`: a button's name, a name and a role,
 * or a function. With `NETWORK_FAULT` among them, each fault is audited too.
 */
export function auditScreen(name, scenario) {
  defineAudit(name, scenario);
  if (scenario.steps?.includes(NETWORK_FAULT)) {
    for (const [faultName, fault] of Object.entries(NETWORK_FAULTS)) {
      defineAudit(`${name}-${faultName}`, scenario, fault);
    }
  }
}

export function fillField(label, text) {
  return phone => phone.fill(label, text);
}

/** Answers the list at `path` with no items, as an empty catalogue or inbox does. */
export function createEmptyListHandler(path) {
  return route =>
    new URL(route.request().url()).pathname === `/api${path}`
      ? route.fulfill({
          headers: { 'x-server-time': String(Date.now()) },
          json: { items: [], total: 0, relaxations: [] },
        })
      : route.fallback();
}
