import { patchProfile } from '../../server/account/profiles';
import { createTimestamp, saveRecipes } from '../support/seedData';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/phone';

test('registration shows each error beside its field', async ({
  openPhone,
}) => {
  const phone = await openPhone({ path: '/profile' });
  await phone.tap('Create account');

  await phone.fill('E-mail', 'no-at-sign');
  await phone.fill('Password', 'short');
  await phone.tap('Create account');

  await expect(phone.findByRole('alert')).toHaveText([
    /^Enter an e-mail address/,
    'Use at least 8 characters',
  ]);
});

test('a wrong password is reported', async ({ server, openPhone }) => {
  const { email } = await server.createUser();
  const phone = await openPhone({ path: '/profile' });
  await phone.tap('Sign in');

  await submitSignIn(phone, { email, password: 'not the password' });

  await expect(phone.findByRole('alert')).toContainText(
    'The e-mail address or password is wrong.',
  );
});

test('a forgotten password is reset with the mailed code', async ({
  server,
  openPhone,
}) => {
  const { email } = await server.createUser();
  const phone = await openPhone({ path: '/profile' });
  await phone.tap('Sign in');
  await phone.fill('E-mail', email.toUpperCase());
  await phone.tap('Forgotten your password?');
  await phone.tap('Send code');
  await expect.poll(() => server.mailbox.mails).toHaveLength(1);

  await phone.fill('Code', /\d{6}/.exec(server.mailbox.mails[0].text)[0]);
  await phone.fill('New password', 'a new password');
  await phone.tap('Set password and sign in');

  await expect(phone.findButton('Sign out')).toBeAttached();
});

test('the password can be changed', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const phone = await openPhone({ user, path: '/profile' });
  await phone.tap('Change password');

  await phone.fill('Current password', user.password);
  await phone.fill('New password', 'a new password');
  await phone.tap('Change password');

  await expect(phone.findText('Password changed')).toBeVisible();
  expect(
    (
      await server.guest.post('/auth/login', {
        email: user.email,
        password: 'a new password',
      })
    ).status,
  ).toBe(200);
});

test('signing out warns of an unsynced change, then wipes the account from the phone', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const phone = await openPhone({ user, path: '/shopping' });
  await expect(phone.findText('Nothing to buy yet')).toBeVisible();
  await phone.setOffline(true);
  await phone.fill('Add an item', 'baking paper');
  await phone.tap('Add');
  await phone.tapTab('Profile');

  await phone.tap('Sign out');
  await expect(
    phone.findText(/^1 change on this phone hasn't reached/),
  ).toBeVisible();
  await phone.tap('Sign out');

  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${user.profile.uid}|"baking paper"`));
});

test('deleting the account warns about the store subscription', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const phone = await openPhone({ user, path: '/profile' });

  await phone.tap('Delete account');
  await expect(phone.findText(/You must cancel that yourself/)).toBeVisible();
  await phone.tap('Delete account');

  await expect(phone.findButton('Create account')).toBeAttached();
  expect((await server.guest.post('/auth/login', user)).status).toBe(401);
});

test('the export is JSON with the profile and saves', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const [recipe] = await saveRecipes(user, 1);
  const phone = await openPhone({ user, path: '/profile' });

  const exported = JSON.parse(await phone.readSharedText('Export my data'));

  expect(exported).toMatchObject({
    profile: { email: user.email },
    savedRecipes: [{ recipeId: recipe.id }],
  });
});

test('a purchase completes the save that the limit blocked', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await saveRecipes(user, 20);
  const phone = await openPhone({ user, path: '/recipes/shakshuka' });
  await phone.tap(/^Save Shakshuka/);

  await phone.tap(/^Monthly €4.99/, 'radio');
  await phone.tap(/^Subscribe, €/);

  await expect
    .poll(async () => (await user.get('/saved-recipes')).body.total)
    .toBe(21);
});

test('buying during the trial starts the paid period', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await server.createUser({ hasTrial: true }),
    path: '/profile',
  });
  await phone.tap('Keep Plus after the trial');
  await expect(phone.findButton(/^Subscribe, €/)).toBeVisible();
  await expect(phone.findButton(/free trial/)).toHaveCount(0);

  await phone.tap(/^Subscribe, €/);

  await expect(phone.findText(/^Yearly, paid until/)).toBeVisible();
});

test('after a lapse, recipes over the limit stay readable', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ hasTrial: true });
  const saved = await saveRecipes(user, 22);
  await patchProfile(server.db, user.profile.uid, {
    entitlementExpiresAt: createTimestamp(-1000),
  });
  const phone = await openPhone({ user, path: '/my-recipes' });
  await expect(phone.findText('22/20')).toBeVisible();

  await phone.fill('Search my recipes', saved[21].title);
  await phone.tap(saved[21].title, 'article');

  await expect(phone.findByRole('heading', saved[21].title)).toBeVisible();
});
