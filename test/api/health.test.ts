import { startTestServer } from '../support/testServer';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('GET /health returns 200 once the server is ready', async () => {
  const response = await server.guest.get('/health');

  expect(response.status).toBe(200);
});
