import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';

export function isLoopback(url: string): boolean {
  return ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);
}

function isOrigin(url: string): boolean {
  const { href, origin, protocol } = new URL(url);
  return href === `${origin}/` && (protocol === 'https:' || isLoopback(url));
}

function isSender(text: string): boolean {
  const [sender, ...others] = addressparser(text);
  return others.length === 0 && z.regexes.html5Email.test(sender?.address ?? '');
}

const schema = z.object({
  PORT: z.coerce.number().int().min(1).max(65_535).describe('a port number, such as 8080'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine(isOrigin)
    .transform((url) => new URL(url).origin)
    .describe('an https address with no path, such as https://hookrow.example.com (http is for localhost)'),
  DATABASE_PATH: z
    .string()
    .refine((path) => path !== ':memory:')
    .describe('the path of a file, such as /var/lib/hookrow/hookrow.sqlite'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .describe('a mail server, such as smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().refine(isSender).describe('one sender, such as "Hookrow <hello@example.com>"'),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.literal('localhost')])
    .default('127.0.0.1')
    .describe('an IP address'),
  WEB_DIR: z.string().default('dist/web').describe('the folder of the web build'),
  LOG_LEVEL: z.enum(['info', 'warn', 'error']).default('info').describe('info, warn or error'),
});

export type Settings = z.infer<typeof schema>;
type Environment = Record<string, string | undefined>;

export function readSettings(environment: Environment): Settings {
  return read(schema, environment);
}

export function readDatabasePath(environment: Environment): string {
  return read(schema.pick({ DATABASE_PATH: true }), environment).DATABASE_PATH;
}

/** Names every setting at fault, but never quotes one: SMTP_URL holds a password. */
function read<T>(wanted: z.ZodType<T>, environment: Environment): T {
  const names = schema.keyof().options;
  const given = Object.fromEntries(names.map((name) => [name, environment[name]?.trim() || undefined]));
  const { data, error } = wanted.safeParse(given);
  if (!error) return data;

  const faults = names
    .filter((name) => error.issues.some(({ path }) => path[0] === name))
    .map(
      (name) =>
        `${name} is ${given[name] ? 'wrong' : 'missing'}. Set it to ${schema.shape[name].description}.`,
    );
  throw new Error(faults.join('\n'));
}
