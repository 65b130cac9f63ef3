import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const SETTING_GROUP_PREFIXES = ['S3_', 'PAYMENT_'];

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const databaseSettingsSchema = z.object({ DATABASE_URL: z.string() });

const serverSettingsSchema = databaseSettingsSchema
  .extend({
    HMAC_SECRET_KEY: z.string().min(MIN_SECRET_LENGTH),
    PUBLIC_URL: baseUrlSchema,
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    SHUTDOWN_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(3600).default(25),
    STORAGE_DIRECTORY: z.string().default('storage'),
    S3_ENDPOINT: baseUrlSchema.optional(),
    S3_BUCKET: z
      .string()
      .regex(/^[\w.-]+$/, 'must be a bucket name, without a path')
      .optional(),
    S3_REGION: z.string().optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    PAYMENT_PROVIDER_URL: baseUrlSchema.optional(),
    PAYMENT_API_KEY: z.string().optional(),
    PAYMENT_WEBHOOK_SECRET: z.string().optional(),
  })
  .superRefine(checkSettingGroups);

export class ConfigError extends Error {}

/** The settings that share a group's prefix must be all present or all absent. */
function checkSettingGroups(settings, context) {
  for (const prefix of SETTING_GROUP_PREFIXES) {
    const names = Object.keys(serverSettingsSchema.shape).filter((name) => name.startsWith(prefix));
    const missingNames = names.filter((name) => !settings[name]);
    if (missingNames.length === names.length) continue;

    for (const name of missingNames) {
      context.addIssue({ path: [name], message: `required with the other ${prefix} settings` });
    }
  }
}

function parseSettings(schema, environment) {
  const nonEmptySettings = pickBy(environment, (value) => value !== '');
  const result = schema.safeParse(nonEmptySettings, {
    error: (issue) => (issue.input === undefined ? 'required' : undefined),
  });
  if (!result.success) {
    const descriptions = result.error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
    throw new ConfigError(`Invalid settings:\n${descriptions.join('\n')}`);
  }
  return result.data;
}

export function readDatabaseUrl(environment) {
  return parseSettings(databaseSettingsSchema, environment).DATABASE_URL;
}

export function readConfig(environment) {
  const settings = parseSettings(serverSettingsSchema, environment);
  const s3 = {
    endpoint: settings.S3_ENDPOINT,
    bucket: settings.S3_BUCKET,
    region: settings.S3_REGION,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
  };
  const payment = {
    providerUrl: settings.PAYMENT_PROVIDER_URL,
    apiKey: settings.PAYMENT_API_KEY,
    webhookSecret: settings.PAYMENT_WEBHOOK_SECRET,
  };
  return {
    databaseUrl: settings.DATABASE_URL,
    hmacSecretKey: settings.HMAC_SECRET_KEY,
    publicUrl: settings.PUBLIC_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    host: settings.HOST,
    port: settings.PORT,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    shutdownTimeoutSeconds: settings.SHUTDOWN_TIMEOUT_SECONDS,
    storageDirectory: settings.STORAGE_DIRECTORY,
    s3: s3.endpoint ? s3 : null,
    payment: payment.providerUrl ? payment : null,
  };
}
