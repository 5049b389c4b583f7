import { existsSync } from 'node:fs';
import * as z from 'zod';
import { fromRoot } from '../scripts/paths';

function choice<const Choice extends string>(
  ...choices: Choice[]
): z.ZodType<Choice, string | undefined> {
  return z.literal(choices, `must be one of: ${choices.join(', ')}`);
}

const NOT_A_PORT = 'must be a whole number from 1 to 65534';
const port = z.coerce.number(NOT_A_PORT).int(NOT_A_PORT).min(1, NOT_A_PORT).max(65534, NOT_A_PORT);

const schema = z
  .object({
    PORT: port.default(4000),
    DEV_PAGE_PORT: port.optional(),
    DEV_DATABASE: choice('file', 'memory', 'real').default('file'),
    DEV_MAIL: choice('local', 'real').default('local'),
    DEV_SMS: choice('local', 'real').default('local'),
    DEV_PAYMENTS: choice('local', 'real').default('local'),
    DEV_SAMPLE: choice('on', 'off').optional(),
    DEV_LAN_ADDRESS: z.ipv4('must be an IPv4 address').optional(),
  })
  .transform((env) => ({
    port: env.PORT,
    pagePort: env.DEV_PAGE_PORT ?? env.PORT + 1,
    database: env.DEV_DATABASE,
    mail: env.DEV_MAIL,
    sms: env.DEV_SMS,
    payments: env.DEV_PAYMENTS,
    // A real database gets made-up orders only when that is asked for by name.
    sample: env.DEV_SAMPLE ? env.DEV_SAMPLE === 'on' : env.DEV_DATABASE !== 'real',
    lanAddress: env.DEV_LAN_ADDRESS,
  }));

export type DevSettings = z.output<typeof schema>;

export function loadEnvFile(): void {
  if (existsSync(fromRoot('.env'))) process.loadEnvFile(fromRoot('.env'));
}

export function readDevSettings(env: NodeJS.ProcessEnv): DevSettings {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join()} ${message}.`);
  throw new Error(faults.join('\n'));
}
