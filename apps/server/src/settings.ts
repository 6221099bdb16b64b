import { resolve } from 'node:path';

import { z } from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const PRIVATE_NETWORKS = ['loopback', 'uniquelocal'];

const text = z.string({ error: 'is missing' });
const port = text.transform(Number).pipe(z.int('must be a port number').min(0).max(65_535));
const list = text.transform((items) => items.split(',').map((item) => item.trim()));

function url(protocols: string[]): z.ZodType<string, string> {
  const protocol = new RegExp(`^(${protocols.join('|')})$`);
  return text.pipe(z.url({ protocol, error: `must be a ${protocols.join(' or ')} URL` }));
}

const publicUrl = url(['https', 'http'])
  .transform((address) => new URL(address))
  .refine(({ href, origin }) => href === `${origin}/`, 'must have no path or query')
  .refine(
    ({ protocol, hostname }) => protocol === 'https:' || LOOPBACK_HOSTS.includes(hostname),
    'must be https, unless it is a loopback address',
  )
  .transform(({ origin }) => origin);

const environmentSchema = z.object({
  // Not a `url`: with a Unix socket, the address has no host.
  DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, 'must be a postgres URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: text,
  PORT: port,
  PUBLIC_URL: publicUrl,
  TRUSTED_PROXIES: list.optional(),
  SMTP_URL: url(['smtp', 'smtps']),
  MAIL_FROM: text.includes('@', 'must hold an e-mail address'),
  MEDIA_DIR: text.optional(),
  // Where `npm start` was typed. npm runs the server in its workspace's folder instead.
  INIT_CWD: text.default('.'),
  S3_BUCKET: text.optional(),
  S3_REGION: text.default('us-east-1'),
  S3_ENDPOINT: url(['https', 'http']).optional(),
  S3_ACCESS_KEY_ID: text.optional(),
  S3_SECRET_ACCESS_KEY: text.optional(),
  IOS_APP_ID: text.optional(),
  ANDROID_PACKAGE: text.optional(),
  ANDROID_CERT_FINGERPRINTS: list.default([]),
  APP_STORE_URL: url(['https']).optional(),
  PLAY_STORE_URL: url(['https']).optional(),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_HOST: text.default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  SENTRY_DSN: url(['https', 'http']).optional(),
});
type Environment = z.infer<typeof environmentSchema>;

export type StorageSettings =
  | { kind: 'disk'; directory: string }
  | {
      kind: 's3';
      bucket: string;
      region: string;
      endpoint?: string;
      credentials?: { accessKeyId: string; secretAccessKey: string };
    };

/** How the landing pages and association files refer to the phone app. */
export interface PhoneAppSettings {
  iosAppId?: string;
  androidPackage?: string;
  androidCertFingerprints: string[];
  appStoreUrl?: string;
  playStoreUrl?: string;
}

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** An origin, with no trailing slash. */
  publicUrl: string;
  trustedProxies: string[];
  smtpUrl: string;
  mailFrom: string;
  storage: StorageSettings;
  phoneApp: PhoneAppSettings;
  rateLimitMultiplier: number;
  logLevel: Environment['LOG_LEVEL'];
  /** Where Prometheus can read the figures, or null if they are off. */
  metrics: { host: string; port: number } | null;
  sentryDsn?: string;
}

/** Its message has one line for each setting at fault, and never a setting's value. */
export class SettingsError extends Error {}

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const env = parseEnvironment(variables);

  // The server speaks no TLS itself, so an https address means that a proxy stands before it.
  const usualProxies = env.PUBLIC_URL.startsWith('https:') ? PRIVATE_NETWORKS : [];

  return {
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL,
    trustedProxies: env.TRUSTED_PROXIES ?? usualProxies,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    storage: storageSettings(env),
    phoneApp: {
      iosAppId: env.IOS_APP_ID,
      androidPackage: env.ANDROID_PACKAGE,
      androidCertFingerprints: env.ANDROID_CERT_FINGERPRINTS,
      appStoreUrl: env.APP_STORE_URL,
      playStoreUrl: env.PLAY_STORE_URL,
    },
    rateLimitMultiplier: env.RATE_LIMIT_MULTIPLIER,
    logLevel: env.LOG_LEVEL,
    metrics: env.METRICS_PORT ? { host: env.METRICS_HOST, port: env.METRICS_PORT } : null,
    sentryDsn: env.SENTRY_DSN,
  };
}

function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  // Deployment tools often write an unset variable as an empty one.
  const trimmed = Object.entries(variables).map(([name, value]) => [name, value?.trim()]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(trimmed.filter(([, set]) => set)));
  if (parsed.success) return parsed.data;

  const lines = parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new SettingsError(lines.join('\n'));
}

function storageSettings(env: Environment): StorageSettings {
  const { MEDIA_DIR: directory, S3_BUCKET: bucket, S3_REGION: region, S3_ENDPOINT: endpoint } = env;
  if (directory && !bucket) return { kind: 'disk', directory: resolve(env.INIT_CWD, directory) };
  if (directory || !bucket) throw new SettingsError('MEDIA_DIR, S3_BUCKET: set exactly one');

  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  if (!accessKeyId && !secretAccessKey) return { kind: 's3', bucket, region, endpoint };
  if (!accessKeyId || !secretAccessKey) {
    throw new SettingsError('S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY: set both or neither');
  }

  return { kind: 's3', bucket, region, endpoint, credentials: { accessKeyId, secretAccessKey } };
}
