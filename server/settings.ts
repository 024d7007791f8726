import { existsSync } from 'node:fs';
import { number, object, string, type InferType } from 'yup';
import { validateInput } from '@domain/validation/validateInput';
import { splitCommaList } from '@domain/text/splitCommaList';

const MIN_SECRET_LENGTH = 32;
const LOG_LEVELS = ['silent', 'error', 'warn', 'info'];

const requiredSetting = string().trim().required('is not set');

const environmentSchema = object({
  DATABASE_URL: requiredSetting,
  JWT_SECRET: requiredSetting.min(
    MIN_SECRET_LENGTH,
    `must have at least ${MIN_SECRET_LENGTH} characters`,
  ),
  SMTP_URL: requiredSetting.matches(/^smtps?:\/\//, 'must be an smtp(s) URL'),
  MAIL_FROM: requiredSetting,
  HOST: string(),
  PORT: number().integer().min(0).max(65_535).default(3000),
  IMPORT_ALLOW_IPS: string().default(''),
  TRUSTED_PROXIES: string().default(''),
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
