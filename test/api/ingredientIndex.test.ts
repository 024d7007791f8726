import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();

async function fetchIndex(acceptEncoding) {
  const response = await fetch(`${server.url}/ingredients/index`, {
    headers: { 'accept-encoding': acceptEncoding },
  });
  return { headers: response.headers, body: await response.text() };
}

test.each([
  ['gzip, deflate, br', 'gzip'],
  ['gzip;q=0', null],
  ['identity', null],
])(
  'with Accept-Encoding "%s", Content-Encoding is %s',
  async (header, expected) => {
    const { headers } = await fetchIndex(header);

    expect(headers.get('content-encoding')).toBe(expected);
  },
);

test.each(['gzip', 'identity'])('the %s body holds the index', async header => {
  const { ingredients } = await server.services.getCatalogue();

  const { body } = await fetchIndex(header);

  expect(JSON.parse(body)).toEqual(ingredients.index);
});
