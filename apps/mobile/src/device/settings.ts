import { z } from 'zod';

const settingsSchema = z.object({
  serverUrl: z
    .url({
      protocol: /^https?$/,
      error: 'Set EXPO_PUBLIC_SERVER_URL to the address of the server.',
    })
    .transform((url) => url.replace(/\/+$/, '')),
  sentryDsn: z.string().optional(),
});

export function readSettings(): z.infer<typeof settingsSchema> {
  // Expo writes each value into the bundle, wherever its full name is spelled out.
  const environment: Record<string, unknown> = {
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  };

  return settingsSchema.parse(environment);
}
