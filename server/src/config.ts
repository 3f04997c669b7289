import { z } from 'zod';

const positiveIntegerSchema = z.coerce.number().int().positive();
const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https URL' });
const fingerprintListSchema = z
  .string()
  .transform(list => list.split(',').map(fingerprint => fingerprint.trim().toUpperCase()))
  .pipe(z.array(z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be a SHA-256 fingerprint with colons')));

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be the http(s) URL at which users reach this server' }),
  APP_SECRET: z.string({ error: 'is required' }).min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email('must be an email address'),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  SUPPORT_EMAIL: z.email('must be an email address').optional(),
  APP_STORE_URL: httpsUrlSchema.optional(),
  PLAY_STORE_URL: httpsUrlSchema.optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be <team id>.<bundle id>')
    .optional(),
  ANDROID_APP_ID: z.string().default('app.rondo.mobile'),
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintListSchema.optional(),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  REQUESTS_PER_MINUTE: positiveIntegerSchema.default(600),
  SIGN_IN_REQUESTS_PER_HOUR: positiveIntegerSchema.default(120),
  SOCKET_HANDSHAKES_PER_MINUTE: positiveIntegerSchema.default(6000),
});

export type Config = z.infer<typeof environmentSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws an error that names each invalid variable, and never includes a value. */
export function parseEnvironment<Variables>(schema: z.ZodType<Variables>, environment: Environment): Variables {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration:\n${problems.join('\n')}`);
  }
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(environmentSchema, environment);
}
