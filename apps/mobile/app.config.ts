import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

const GROUND_COLOR = '#0E0F13';
const LINK_PATH_PREFIXES = ['/sign-in/', '/invite/', '/song/'];

/** Expo's template or a library asks for each, for something that the app does not do. */
const NEEDLESS_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

// iOS allows no underscore in an identifier, and Android no hyphen.
const identifierSchema = z
  .string('is missing')
  .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'must be like com.example.stepjam');

const settingsSchema = z.object({
  APP_VARIANT: z.enum(['development', 'e2e', 'release']).default('development'),
  APP_IDENTIFIER: identifierSchema.default('com.example.stepjam'),
  EXPO_PUBLIC_SERVER_URL: z.url('must be a URL').optional(),
  EAS_PROJECT_ID: z.string().optional(),
});

/** A release has no defaults: one built without them would install, and then not start. */
const releaseSettingsSchema = settingsSchema.extend({
  APP_IDENTIFIER: identifierSchema,
  EXPO_PUBLIC_SERVER_URL: z.url({ protocol: /^https$/, error: 'must be an https URL' }),
});

function readBuildSettings(): z.infer<typeof settingsSchema> {
  const schema = process.env.APP_VARIANT === 'release' ? releaseSettingsSchema : settingsSchema;
  const parsed = schema.safeParse(process.env);
  if (parsed.success) return parsed.data;

  const lines = parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Stepjam cannot be built with these settings:\n${lines.join('\n')}`);
}

const {
  APP_VARIANT: variant,
  APP_IDENTIFIER: identifier,
  EXPO_PUBLIC_SERVER_URL: serverUrl,
  EAS_PROJECT_ID: projectId,
} = readBuildSettings();

// A phone hands only https links to an app. Others open a page, whose button uses the scheme.
const host = serverUrl?.startsWith('https:') ? new URL(serverUrl).hostname : undefined;

const linkFilter = {
  action: 'VIEW',
  category: ['BROWSABLE', 'DEFAULT'],
  autoVerify: true,
  data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
};

const config: ExpoConfig = {
  name: 'Stepjam',
  slug: 'stepjam',
  version: '1.0.0',
  scheme: 'stepjam',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND_COLOR,
  primaryColor: GROUND_COLOR,
  icon: './assets/icon.png',
  extra: { eas: { projectId } },

  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    icon: { light: './assets/icon.png', tinted: './assets/icon-tinted.png' },
    // The server's association file lists the paths.
    associatedDomains: host ? [`applinks:${host}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },

  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: './assets/icon-adaptive.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: GROUND_COLOR,
    },
    intentFilters: host ? [linkFilter] : undefined,
    blockedPermissions: NEEDLESS_PERMISSIONS.map((name) => `android.permission.${name}`),
  },

  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 112, backgroundColor: GROUND_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    // Its backup rules leave out the token, and every file and database of the app.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    ['expo-dev-client', { addGeneratedScheme: variant === 'development' }],
    'expo-sqlite',
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
      },
    ],
    // The build reads SENTRY_ORG, SENTRY_PROJECT and SENTRY_AUTH_TOKEN to upload its source maps.
    '@sentry/react-native/expo',
    // It limits plain http to the emulator's host, which would cut a phone off from a dev server.
    ...(variant === 'e2e' ? ['@config-plugins/detox'] : []),
  ],
};

export default config;
