import { z } from 'zod';
import { DATABASE_URL_FORM } from './database/database-url';

const text = z.string({ error: 'is required' });
const email = text.toLowerCase().pipe(z.email('must be an e-mail address'));
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http(s):// address' });

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
}

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

export const variables = z.object({
  HOST: text.default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(4000),
  PUBLIC_URL: webAddress.optional(),
  DATABASE_URL: text
    .regex(DATABASE_URL_FORM, 'must be "sqlite:" and the path of a file, or a postgres:// address')
    .default('sqlite:data/tidecall.db'),
  SMTP_URL: text.pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// address' })),
  MAIL_FROM: text.regex(
    /^([^<>\s]+@[^<>\s]+|[^<>]*<[^<>\s]+@[^<>\s]+>)$/,
    'must be an e-mail address, alone or as "Name <address>"',
  ),
  SMS_MODULE: text.optional(),
  OPERATOR_EMAIL: email.optional(),
  SELLER_NAME: text,
  SELLER_ADDRESS: text.optional(),
  SELLER_PHONE: text.optional(),
  SELLER_EMAIL: email.optional(),
  SELLER_GST_NUMBER: text.optional(),
  GST_PERCENT: text
    .regex(/^\d{1,2}(\.\d{1,2})?$/, 'must be a percentage such as 5')
    .transform(Number)
    .default(5),
  PAYMENT_URL: webAddress.optional(),
  PAYMENT_API_KEY: text.optional(),
  PAYMENT_WEBHOOK_KEY: text.optional(),
  SENTRY_DSN: webAddress.regex(/\/\/\w+@.+\/\d+$/, 'must be the DSN that Sentry gives').optional(),
  RATE_LIMIT: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(600),
  SIGN_IN_RATE_LIMIT: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(20),
  TRUST_PROXY: text
    .transform((list) => list.split(/\s*,\s*/))
    .refine(
      (list) => list.every((entry) => proxy.safeParse(entry).success),
      'must list the addresses or ranges of the proxies, separated by commas',
    )
    .optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], {
      error: 'must be debug, info, warn, error or silent',
    })
    .default('info'),
});

const PAYMENT = ['PAYMENT_URL', 'PAYMENT_API_KEY', 'PAYMENT_WEBHOOK_KEY'] as const;

const consistent = variables.superRefine((env, context) => {
  if (!PAYMENT.some((name) => env[name])) return;
  const message = 'is required with the other PAYMENT_ settings';
  for (const name of PAYMENT) {
    if (!env[name]) context.addIssue({ code: 'custom', path: [name], message });
  }
});

const settings = consistent.transform((env) => ({
  host: env.HOST,
  port: env.PORT,
  publicUrl: env.PUBLIC_URL?.replace(/\/+$/, '') ?? addressOf(env.HOST, env.PORT),
  databaseUrl: env.DATABASE_URL,
  smtpUrl: env.SMTP_URL,
  mailFrom: env.MAIL_FROM,
  smsModule: env.SMS_MODULE ?? null,
  operatorEmail: env.OPERATOR_EMAIL ?? null,
  seller: {
    name: env.SELLER_NAME,
    address: env.SELLER_ADDRESS ?? null,
    phone: env.SELLER_PHONE ?? null,
    email: env.SELLER_EMAIL ?? null,
    gstNumber: env.SELLER_GST_NUMBER ?? null,
  },
  gstPercent: env.GST_PERCENT,
  payment:
    env.PAYMENT_URL && env.PAYMENT_API_KEY && env.PAYMENT_WEBHOOK_KEY
      ? { url: env.PAYMENT_URL, apiKey: env.PAYMENT_API_KEY, webhookKey: env.PAYMENT_WEBHOOK_KEY }
      : null,
  sentryDsn: env.SENTRY_DSN ?? null,
  rateLimit: env.RATE_LIMIT,
  signInRateLimit: env.SIGN_IN_RATE_LIMIT,
  trustedProxies: env.TRUST_PROXY ?? null,
  logLevel: env.LOG_LEVEL,
}));

export type Settings = z.output<typeof settings>;

function addressOf(host: string, port: number): string {
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

type Environment = Record<string, string | undefined>;

/** Throws an error that names each wrong setting, but never its value, which may be a secret. */
function read<Output>(schema: z.ZodType<Output>, env: Environment): Output {
  // `NAME=` in a .env file means "not set".
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;

  const faults = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`);
  throw new Error([...new Set(faults)].join('\n'));
}

export function readSettings(env: Environment): Settings {
  return read(settings, env);
}

/** For commands that need only the database, and so should not ask for a mail server. */
export function readDatabaseUrl(env: Environment): string {
  return read(variables.pick({ DATABASE_URL: true }), env).DATABASE_URL;
}
