import { transformSync } from '@babel/core';

function compileEntry(apiUrl) {
  return transformSync(`const apiUrl = ${JSON.stringify(apiUrl)};`, {
    configFile: false,
    plugins: [require('../../../scripts/checkApiUrl')],
  }).code;
}

it('accepts an HTTPS address', () => {
  expect(compileEntry('https://api.lovage.invalid')).toContain(
    'api.lovage.invalid',
  );
});

it.each([
  undefined,
  '',
  'http://api.lovage.invalid',
  'api.lovage.invalid',
  'https://api.lovage.invalid/',
])('refuses the API_URL %j', apiUrl => {
  expect(() => compileEntry(apiUrl)).toThrow('API_URL must start with');
});
