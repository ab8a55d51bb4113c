import * as z from 'zod';
import { SetupError } from './startup';

export const HttpUrl = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/+$/, ''));

const count = z.coerce.number().int().min(0);

const list = z.string().transform((text) => text.split(',').map((entry) => entry.trim()));

export const DatabaseSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must begin with postgres://'),
});

export const Settings = DatabaseSettings.extend({
  SECRET: z.string().min(32, 'must have at least 32 characters'),
  PUBLIC_URL: HttpUrl,
  HOST: z.string().default('127.0.0.1'),
  PORT: count.max(65535).default(3000),
  TRUSTED_PROXIES: list
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or ranges'),
      ),
    )
    .default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SMS_DAILY_CODES: count.default(5000),
  SMS_DAILY_REQUEST_ALERTS: count.default(0),
  SUPPORT_EMAIL: z.email(),
  IOS_STORE_URL: HttpUrl.optional(),
  ANDROID_STORE_URL: HttpUrl.optional(),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_SHA256: list.default([]),
});
export type Settings = z.output<typeof Settings>;

export type Environment = Record<string, string | undefined>;

export function readSettings<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = schema.safeParse(given, { error: describeProblem });
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new SetupError(`Bad settings: ${problems.join('; ')}.`);
}

function describeProblem(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'is not set';
  if (issue.code === 'invalid_value') return `must be one of ${issue.values.join(', ')}`;
  if (issue.code === 'invalid_format') return `is not a valid ${issue.format}`;
  return issue.code === 'invalid_type' ? 'must be a whole number' : 'is out of range';
}
