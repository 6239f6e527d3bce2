import * as z from 'zod';

/** A reason not to start, worded as one sentence for the operator. */
export class StartupError extends Error {}

const isStrong = (secret: string) =>
  secret.length >= 32 && new Set(secret).size >= 10;
const SECRET_ADVICE =
  'must be 32 or more random characters; `openssl rand -hex 32` makes one';

const schema = z
  .object({
    DATABASE_URL: z
      .string('is missing')
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    PORT: z.coerce
      .number('must be a number')
      .int()
      .min(0)
      .max(65535)
      .default(4000),
    HOST: z.string().optional(),
    JWT_SECRET: z.string(SECRET_ADVICE).refine(isStrong, SECRET_ADVICE),
    SMTP_URL: z
      .string()
      .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
      .optional(),
    MAIL_FROM: z.string().optional(),
    TRUSTED_PROXIES: z.string().optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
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
