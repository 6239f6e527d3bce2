import * as z from 'zod';

/** A reason for the server or a command not to go on, worded as one sentence for the operator. */
export class StartupError extends Error {}

/** What a database or mail server said, fit to stand inside such a sentence. */
export const reasonOf = (cause: unknown) =>
  (cause instanceof Error && cause.message.replace(/\s+/g, ' ').trim()) ||
  'no answer';

const text = (advice: string, isValid: (value: string) => boolean) =>
  z.string(`is missing: it ${advice}`).refine(isValid, advice);

const whole = (min: number, max: number) =>
  text(
    `must be a whole number from ${min} to ${max}`,
    value => /^\d+$/.test(value) && +value >= min && +value <= max,
  ).transform(Number);

// Express would read a hop count such as "1" as the address 0.0.0.1, and trust no proxy.
const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.union([z.cidrv4(), z.cidrv6()]).refine(range => !range.endsWith('/0')),
]);

const schema = z
  .object({
    DATABASE_URL: text('must start with postgres://', url =>
      /^postgres(ql)?:\/\//.test(url),
    ),
    DATABASE_POOL_SIZE: whole(2, 500).default(10),
    PORT: whole(0, 65535).default(4000),
    HOST: z.string().optional(),
    PUBLIC_URL: text(
      'must be the address at which people reach this server, with no path, like https://hoopbell.example.com',
      url => /^https?:\/\/[^/?#@\s]+\/?$/i.test(url) && URL.canParse(url),
    )
      .transform(url => new URL(url).origin)
      .optional(),
    JWT_SECRET: text(
      'must be 32 or more random characters; `openssl rand -hex 32` makes one',
      secret => secret.length >= 32 && new Set(secret).size >= 10,
    ),
    SMTP_URL: text(
      'must look like smtps://user:password@host:465, with the password percent-encoded',
      url => /^smtps?:\/\/./.test(url) && URL.canParse(url),
    ).optional(),
    MAIL_FROM: text('must hold an e-mail address', from =>
      /\S@\S/.test(from),
    ).optional(),
    TRUSTED_PROXIES: text(
      'must list the addresses or ranges of your proxies, like loopback,10.0.0.0/24',
      list =>
        list.split(',').every(each => proxy.safeParse(each.trim()).success),
    ).optional(),
    LOG_LEVEL: z
      .enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      )
      .default('info'),
  })
  .refine(settings => !settings.SMTP_URL || settings.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is needed with SMTP_URL',
  });

export type Settings = z.infer<typeof schema>;

export function readSettings(
  env: Record<string, string | undefined>,
): Settings {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new StartupError(
    result.error.issues
      .map(issue => `${issue.path.join('.')} ${issue.message}.`)
      .join('\n'),
  );
}
