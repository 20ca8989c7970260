import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { insurerSchema, type Insurer } from '@insurance/domain/insurer';
import { z } from 'zod';
import { paths } from './paths';
import { StartupError } from './startup-error';

const port = z.coerce.number().int().min(0).max(65535);
const webAddress = z.url({ protocol: /^https?$/ });

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  PUBLIC_URL: webAddress.transform((url) => new URL(url).origin).optional(),
  TRUST_PROXY: z.string().optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),

  DEMO: z.stringbool().default(false),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  INSURER_FILE: z.string().optional(),
  INTEGRATION_API_KEY: z.string().optional(),
  ROADSIDE_API_KEY: z.string().min(32).optional(),
  ENCRYPTION_KEY: z.string().min(32).optional(),

  FILES_DIR: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: webAddress.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.email().optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  STRIPE_SECRET_KEY: z.string().optional(),
  STRIPE_PUBLISHABLE_KEY: z.string().optional(),
  STRIPE_WEBHOOK_SECRET: z.string().optional(),
  STRIPE_API_URL: webAddress.optional(),
  MAP_STYLE_URL: webAddress.optional(),
  MAP_ORIGINS: z.string().optional(),
  APP_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_SHA256: z.string().optional(),
  MINIMUM_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/)
    .default('0.0.0'),
});

const NEEDED_IN_PRODUCTION = [
  'PUBLIC_URL',
  'INSURER_FILE',
  'INTEGRATION_API_KEY',
  'ENCRYPTION_KEY',
  'SMTP_URL',
  'MAIL_FROM',
  'STRIPE_SECRET_KEY',
  'STRIPE_PUBLISHABLE_KEY',
  'STRIPE_WEBHOOK_SECRET',
];

type Environment = Record<string, string | undefined>;
export type Mode = 'demo' | 'production';
export type Settings = z.infer<typeof environmentSchema> & { mode: Mode; insurer: Insurer };

/** Reads the settings, or refuses with everything that is wrong with them at once. */
export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const isDemo = !given.DATABASE_URL || environmentSchema.shape.DEMO.safeParse(given.DEMO).data;
  const parsed = environmentSchema.safeParse(given);
  const insurer = readInsurer(given.INSURER_FILE ?? paths.demoInsurer);

  const faults = [
    ...(isDemo ? demoFaults(given) : productionFaults(given)),
    ...(parsed.error?.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`) ?? []),
    ...insurer.faults,
  ];
  if (given.ROADSIDE_API_KEY && given.ROADSIDE_API_KEY === given.INTEGRATION_API_KEY) {
    faults.push('ROADSIDE_API_KEY: must differ from INTEGRATION_API_KEY, which opens far more');
  }
  if (!parsed.data || !insurer.data || faults.length > 0) {
    throw new StartupError(['The settings need attention:', ...faults].join('\n  '));
  }
  return {
    ...parsed.data,
    DATA_DIR: resolve(parsed.data.DATA_DIR),
    mode: isDemo ? 'demo' : 'production',
    insurer: insurer.data,
  };
}

function demoFaults(given: Environment): string[] {
  const isLive = given.STRIPE_SECRET_KEY?.includes('_live_');
  return isLive
    ? ["STRIPE_SECRET_KEY: the demo's sign-ins are public, so it takes test keys only"]
    : [];
}

function productionFaults(given: Environment): string[] {
  const faults = NEEDED_IN_PRODUCTION.filter((name) => !given[name]).map(
    (name) => `${name}: needed in production`,
  );
  if (!given.S3_BUCKET === !given.FILES_DIR) {
    faults.push('S3_BUCKET or FILES_DIR: exactly one is needed in production');
  }
  if (given.INTEGRATION_API_KEY && given.INTEGRATION_API_KEY.length < 32) {
    faults.push('INTEGRATION_API_KEY: needs at least 32 characters in production');
  }
  return faults;
}

function readInsurer(file: string): { data?: Insurer; faults: string[] } {
  try {
    const { data, error } = insurerSchema.safeParse(
      JSON.parse(new TextDecoder().decode(readFileSync(file))),
    );
    const issues = error?.issues ?? [];
    return {
      data,
      faults: issues.map(({ path, message }) => `${file}: ${path.join('.')}: ${message}`),
    };
  } catch (error) {
    return { faults: [`INSURER_FILE: cannot read ${file}: ${(error as Error).message}`] };
  }
}
