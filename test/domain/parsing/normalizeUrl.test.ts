import { normalizeWebAddress } from '@domain/parsing/normalizeUrl';

test.each([
  ['  example.com/Soup?a=1\n', 'https://example.com/Soup?a=1'],
  ['HTTP://Example.com', 'http://example.com'],
  ['https:// example.com/soup', 'https://example.com/soup'],
  ['example.com:8080/leek soup', 'https://example.com:8080/leek%20soup'],
  ['Try this: https://example.com/soup tonight', 'https://example.com/soup'],
  [
    'example.com/?from=https://a.test',
    'https://example.com/?from=https://a.test',
  ],
])('normalises %j', (text, expectedUrl) => {
  expect(normalizeWebAddress(text)).toBe(expectedUrl);
});

test.each([
  '',
  'soup',
  'leek soup',
  'https://',
  'ftp://example.com',
  'file:///soup.html',
  'cook@example.com',
  'https://user:secret@example.com',
])('rejects %j', text => {
  expect(normalizeWebAddress(text)).toBeNull();
});
