import { randomUUID } from 'node:crypto';
import {
  describeError,
  fetchItems,
  listIds,
  PIXEL_DATA_URI,
} from './support/requests';
import { setUpTestServer } from './support/setUpTestServer';

const TICKET = {
  message: 'The list is empty',
  appVersion: '1.0.0',
  screen: 'Discover',
};

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
let agent;
let member;

beforeAll(async () => {
  agent = await server.createUser({ role: 'support' });
  member = await server.createUser();
});
beforeEach(() =>
  Object.assign(server.mailbox, { mails: [], isRefusing: false }),
);

const createTicket = async (client, fields = {}) =>
  (await client.post('/tickets', { ...TICKET, ...fields })).body;
const fetchTicket = async id => (await agent.get(`/tickets/${id}`)).body;
const postReply = (ticketId, fields = {}) =>
  agent.post(`/tickets/${ticketId}/replies`, {
    text: 'Load a plan first',
    ...fields,
  });

test('the response to a new ticket is the record that the inbox lists', async () => {
  const ticket = await createTicket(member);

  expect(ticket).toMatchObject({
    ...TICKET,
    uid: member.profile.uid,
    status: 'open',
    screenshotUrl: null,
    replies: [],
  });
  expect(await fetchItems(agent, '/tickets?status=open')).toContainEqual(
    ticket,
  );
});

test('a sender cannot set the uid or the status', async () => {
  const { id } = await createTicket(server.guest, {
    uid: member.profile.uid,
    status: 'closed',
  });

  expect(await fetchTicket(id)).toMatchObject({ uid: null, status: 'open' });
});

test('a repeated id leaves the stored ticket unchanged', async () => {
  const ticket = await createTicket(member);

  await createTicket(server.guest, { id: ticket.id, message: 'Other text' });

  expect(await fetchTicket(ticket.id)).toEqual(ticket);
});

test('a repeated id does not reveal the stored ticket', async () => {
  const { id } = await createTicket(member);

  expect(
    await createTicket(server.guest, { id, message: 'Other text' }),
  ).toMatchObject({ uid: null, email: null, message: 'Other text' });
});

test('support reads the screenshot at screenshotUrl', async () => {
  const { screenshotUrl } = await createTicket(member, {
    screenshot: PIXEL_DATA_URI,
  });

  expect((await agent.get(screenshotUrl)).body.image).toMatch(
    /^data:image\/webp;base64,/,
  );
});

test("a reply is mailed to the account's address, whatever the ticket states", async () => {
  await postReply(
    (await createTicket(member, { email: 'other@example.com' })).id,
  );

  expect(server.mailbox.mails).toMatchObject([
    {
      recipients: [member.email],
      text: expect.stringContaining('Load a plan first'),
    },
  ]);
});

test('a reply is mailed to the address that a guest left', async () => {
  await postReply(
    (await createTicket(server.guest, { email: 'guest@example.com' })).id,
  );

  expect(server.mailbox.mails).toMatchObject([
    { recipients: ['guest@example.com'] },
  ]);
});

test('a reply marks the ticket answered', async () => {
  const { body } = await postReply((await createTicket(member)).id);

  expect(body).toMatchObject({
    status: 'answered',
    replies: [
      {
        author: agent.email,
        text: 'Load a plan first',
        at: expect.any(String),
      },
    ],
  });
});

test('a retried reply is mailed once', async () => {
  const ticket = await createTicket(member);
  const reply = { id: randomUUID() };

  await postReply(ticket.id, reply);
  await postReply(ticket.id, reply);

  expect(server.mailbox.mails).toHaveLength(1);
});

test('a refused mail leaves the ticket open and without a reply', async () => {
  const ticket = await createTicket(member);
  server.mailbox.isRefusing = true;

  expect(describeError(await postReply(ticket.id))).toBe('502 mail_failed');
  expect(await fetchTicket(ticket.id)).toEqual(ticket);
});

test('a ticket without an address cannot be answered', async () => {
  expect(
    describeError(await postReply((await createTicket(server.guest)).id)),
  ).toBe('409 no_address');
});

test('a closed ticket leaves the open list', async () => {
  const { id } = await createTicket(member);

  await agent.patch(`/tickets/${id}`, { status: 'closed' });

  expect(
    listIds(await fetchItems(agent, '/tickets?status=open')),
  ).not.toContain(id);
});

test('a closed ticket can be reopened', async () => {
  const { id } = await createTicket(member);
  await agent.patch(`/tickets/${id}`, { status: 'closed' });

  expect(
    (await agent.patch(`/tickets/${id}`, { status: 'open' })).body.status,
  ).toBe('open');
});
