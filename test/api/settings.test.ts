import { DrizzleQueryError } from 'drizzle-orm';
import { describeStartupError } from '../../server/processLifecycle';
import { parseSettings } from '../../server/settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://lovage:secret@localhost/lovage',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@lovage.test',
};

test('by default no proxy is trusted and no private address is imported', () => {
  expect(parseSettings(ENVIRONMENT)).toMatchObject({
    trustedProxies: [],
    importAllowedIps: [],
  });
});

test('address lists are separated by commas', () => {
  const { trustedProxies } = parseSettings({
    ...ENVIRONMENT,
    TRUSTED_PROXIES: '10.0.0.0/8, ::1',
  });

  expect(trustedProxies).toEqual(['10.0.0.0/8', '::1']);
});

test.each(Object.keys(ENVIRONMENT))('%s is required', name => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(
    `${name}: is not set`,
  );
});

describe.each([
  'DATABASE_URL',
  'JWT_SECRET',
  'SMTP_URL',
  'MAIL_FROM',
  'PORT',
  'LOG_LEVEL',
  'TRUSTED_PROXIES',
  'IMPORT_ALLOW_IPS',
])('an invalid %s', name => {
  const parseInvalidSettings = () =>
    parseSettings({ ...ENVIRONMENT, [name]: 'hunter2' });

  test('is named in the error', () => {
    expect(parseInvalidSettings).toThrow(name);
  });

  test('is not echoed', () => {
    expect(parseInvalidSettings).not.toThrow('hunter2');
  });
});

test.each([
  ['ECONNREFUSED', 'PostgreSQL is not reachable'],
  ['28P01', 'PostgreSQL refused the login'],
  ['42501', 'CREATEDB'],
  ['3D000', 'does not exist'],
])('the startup error %s says "%s"', (code, expectedAdvice) => {
  expect(
    describeStartupError(Object.assign(new Error('failed'), { code })),
  ).toContain(expectedAdvice);
});

test("a failed query's parameters stay out of the startup error", () => {
  const error = new DrizzleQueryError(
    'select $1',
    ['hunter2'],
    new Error('failed'),
  );

  expect(describeStartupError(error)).toBe('failed');
});
