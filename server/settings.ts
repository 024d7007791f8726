import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { object, string, type InferType } from 'yup';
import { splitCommaList } from '@domain/text/splitCommaList';
import { createIntegerField } from '@domain/validation/fields';
import { validateInput } from '@domain/validation/validateInput';

const MIN_SECRET_LENGTH = 32;
const LOG_LEVELS = ['silent', 'error', 'warn', 'info'];

const requiredSetting = string().trim().required('is not set');
const addressListSetting = string()
  .default('')
  .test('addresses', 'must list IP addresses or CIDR ranges', value =>
    splitCommaList(value).every(item => isIP(item.replace(/\/\d+$/, '')) !== 0),
  );

const environmentSchema = object({
  DATABASE_URL: requiredSetting.matches(
    /^postgres(ql)?:\/\//,
    'must be a postgres:// URL',
  ),
  JWT_SECRET: requiredSetting.min(
    MIN_SECRET_LENGTH,
    `must have at least ${MIN_SECRET_LENGTH} characters`,
  ),
  SMTP_URL: requiredSetting.matches(/^smtps?:\/\//, 'must be an smtp(s) URL'),
  MAIL_FROM: requiredSetting.matches(/@/, 'must hold an e-mail address'),
  HOST: string(),
  PORT: createIntegerField(0, 65_535).default(3000),
  IMPORT_ALLOW_IPS: addressListSetting,
  TRUSTED_PROXIES: addressListSetting,
  LOG_LEVEL: string().oneOf(LOG_LEVELS).default('info'),
});

export type Environment = Partial<
  Record<keyof InferType<typeof environmentSchema>, string>
>;

export type Settings = ReturnType<typeof parseSettings>;

/** Returns the non-empty variables of the process and of `.env`. */
export function readEnvironment(): Environment {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  return Object.fromEntries(
    Object.entries(process.env).filter(([, value]) => value !== ''),
  );
}

export function parseSettings(environment: Environment) {
  const result = validateInput(environmentSchema, environment);
  if (!result.isValid) {
    const errors = Object.entries(result.fields).map(entry => entry.join(': '));
    throw new Error(
      `Invalid settings (see .env.example). ${errors.join('; ')}`,
    );
  }
  const { value } = result;
  return {
    databaseUrl: value.DATABASE_URL,
    jwtSecret: value.JWT_SECRET,
    smtpUrl: value.SMTP_URL,
    mailFrom: value.MAIL_FROM,
    host: value.HOST,
    port: value.PORT,
    importAllowedIps: splitCommaList(value.IMPORT_ALLOW_IPS),
    trustedProxies: splitCommaList(value.TRUSTED_PROXIES),
    logLevel: value.LOG_LEVEL,
  };
}
