import { tickets } from '../../server/db/schema';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ server }) => {
  await server.db.delete(tickets);
  server.mailbox.mails.length = 0;
});

test.afterEach(({ server }) => {
  server.mailbox.isRefusing = false;
  server.mailbox.mails.length = 0;
});

async function openSupportSheet(openPhone) {
  const phone = await openPhone({ path: '/profile' });
  await phone.tap(/^Contact support/);
  await phone.fill('Message', 'Where is the soup?');
  return phone;
}

async function openThread(server, openPhone) {
  const phone = await openPhone({
    user: await server.createUser({ role: 'support' }),
    path: '/inbox',
  });
  await phone.tap(/Where is the soup/);
  return phone;
}

function postGuestTicket(server, email?) {
  return server.guest.post('/tickets', {
    message: 'Where is the soup?',
    email,
  });
}

test('no screenshot is sent by default', async ({ server, openPhone }) => {
  const phone = await openSupportSheet(openPhone);

  await phone.tap('Send');

  await expect
    .poll(() => server.db.select().from(tickets))
    .toMatchObject([{ screenshot: null, screen: 'Profile' }]);
});

test('an attached screenshot shows in the thread', async ({
  server,
  openPhone,
}) => {
  const phone = await openSupportSheet(openPhone);
  await phone.tap(/^Attach a screenshot/, 'checkbox');
  await phone.tap('Send');
  await phone.tap('Done');

  const agentPhone = await openThread(server, openPhone);

  await expect(agentPhone.findByRole('img', 'Screenshot')).toHaveAttribute(
    'src',
    /^data:image\/webp/,
  );
});

test('a screen with a password offers no screenshot', async ({ openPhone }) => {
  const phone = await openPhone({ path: '/profile' });
  await phone.tap('Sign in');
  await phone.fill('Password', 'secret');

  await phone.shake();

  await expect(phone.findField('Message')).toBeVisible();
  await expect(phone.findByRole('checkbox')).toHaveCount(0);
});

test('a retry after a lost response creates no second ticket', async ({
  server,
  openPhone,
}) => {
  const phone = await openSupportSheet(openPhone);
  await phone.page.route(
    '**/api/tickets',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );

  await phone.tap('Send');
  await phone.tap('Retry');

  await expect(phone.findText('Thank you, your message is sent')).toBeVisible();
  expect(await server.db.select().from(tickets)).toMatchObject([
    { message: 'Where is the soup?' },
  ]);
});

test('a reply that the mail server refuses is sent on Retry', async ({
  server,
  openPhone,
}) => {
  await postGuestTicket(server, 'guest@example.com');
  const phone = await openThread(server, openPhone);
  server.mailbox.isRefusing = true;
  await phone.fill('Reply by e-mail', 'Under Seasonal.');
  await phone.tap('Send reply');
  await expect(phone.findByRole('alert')).toContainText(
    "The e-mail couldn't be sent",
  );

  server.mailbox.isRefusing = false;
  await phone.tap('Retry');

  await expect(phone.findText(/^Answered$/)).toBeVisible();
  expect(server.mailbox.mails).toMatchObject([
    {
      recipients: ['guest@example.com'],
      text: expect.stringContaining('Under Seasonal.'),
    },
  ]);
});

test('a ticket without an address says that it cannot be answered', async ({
  server,
  openPhone,
}) => {
  await postGuestTicket(server);

  const phone = await openThread(server, openPhone);

  await expect(phone.findText(/it can't be answered/)).toBeVisible();
});

test('a closed ticket moves to the Closed tab and can be reopened', async ({
  server,
  openPhone,
}) => {
  await postGuestTicket(server);
  const phone = await openThread(server, openPhone);

  await phone.tap('Close ticket');
  await expect(phone.findButton('Reopen ticket')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.findText('No tickets here')).toBeVisible();
  await phone.tapTab('Closed');
  await phone.tap(/Where is the soup/);
  await phone.tap('Reopen ticket');

  await expect(phone.findButton('Close ticket')).toBeVisible();
});

test('an unsent reply survives a restart', async ({ server, openPhone }) => {
  await postGuestTicket(server, 'guest@example.com');
  const phone = await openThread(server, openPhone);
  await phone.fill('Reply by e-mail', 'Under Seasonal.');

  await phone.page.goto('/inbox');
  await phone.tap(/Where is the soup/);

  await expect(phone.findField('Reply by e-mail')).toHaveValue(
    'Under Seasonal.',
  );
});
