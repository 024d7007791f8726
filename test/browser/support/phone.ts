import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

const HEADER_TOP = 8;

/** Drives the app by role and label, so only the active screen is matched. */
export function createPhone(page) {
  const findByRole = (role, name?) =>
    page.getByRole(role, { name, exact: true });
  const findButton = name => findByRole('button', name);
  const findField = name => findByRole('textbox', name);
  return {
    page,
    findByRole,
    findButton,
    findField,
    findText: text =>
      page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')),
    // An open sheet or dialog comes last in the document.
    tap: (name, role = 'button') => findByRole(role, name).last().tap(),
    tapFirst: (name, role = 'button') => findByRole(role, name).first().tap(),
    tapTab: name => findByRole('tab', name).last().tap(),
    fill: (name, text) => findField(name).last().fill(text),
    shake: () => page.locator('#shake').dispatchEvent('click'),
    setOffline: isOffline => page.context().setOffline(isOffline),
    waitForSheetToClose: () =>
      findByRole('dialog').waitFor({ state: 'detached' }),

    async readSharedText(buttonName) {
      const download = page.waitForEvent('download');
      await findButton(buttonName).tap();
      const stream = await (await download).createReadStream();
      return Buffer.concat(await stream.toArray()).toString();
    },

    /** Puts a finger on the centre of `locator`, with real touch events. */
    async startTouch(locator) {
      const session = await page.context().newCDPSession(page);
      const sendTouch = (type, touchPoints) =>
        session.send('Input.dispatchTouchEvent', { type, touchPoints });
      let point = await findCentre(locator);
      await sendTouch('touchStart', [point]);
      return {
        async moveTo({ x = point.x, y = point.y }) {
          for (const share of [0.1, 0.25, 0.5, 0.75, 1]) {
            await sendTouch('touchMove', [
              {
                x: point.x + (x - point.x) * share,
                y: point.y + (y - point.y) * share,
              },
            ]);
          }
          point = { x, y };
        },
        release: () => sendTouch('touchEnd', []),
      };
    },
  };
}

export async function findCentre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A tap during the slide may end on another control. */
async function waitForSignInScreen(phone) {
  await phone.findField('Password').waitFor();
  await expect
    .poll(async () => (await phone.findButton('Close').boundingBox()).y)
    .toBeLessThan(HEADER_TOP);
}

export async function submitRegistration(phone) {
  await waitForSignInScreen(phone);
  await phone.fill('E-mail', ` New.${randomUUID()}@Example.com `);
  await phone.fill('Password', 'a long password');
  await phone.tap('Create account');
}

export async function submitSignIn(phone, { email, password }) {
  await waitForSignInScreen(phone);
  await phone.fill('E-mail', email);
  await phone.fill('Password', password);
  await phone.tap('Sign in');
}

export function searchRecipes(phone, query) {
  return phone.fill('Search recipes or ingredients', query);
}

/** Waits for the result, because the list before it may hold `title` at another position. */
export async function searchChooser(phone, title) {
  await phone.fill('Search all recipes', title.toLowerCase());
  await expect(phone.findByRole('tab', 'Suggested')).toBeHidden();
  await expect(phone.findButton(/^Choose /).first()).toHaveAccessibleName(
    new RegExp(`^Choose ${title}`),
  );
}

/** Scrolls through a virtualised list until it has shown `expectedCount` cards. */
export async function collectCardTitles(phone, expectedCount) {
  const titles = new Set();
  await phone.findByRole('article').first().hover();
  while (titles.size < expectedCount) {
    const labels = await phone
      .findByRole('article')
      .evaluateAll(cards => cards.map(card => card.ariaLabel));
    labels.forEach(label => titles.add(label));
    await phone.page.mouse.wheel(0, 300);
    await phone.page.evaluate(() => new Promise(requestAnimationFrame));
  }
  return [...titles].sort();
}
