import type { ExpoConfig } from 'expo/config';
import { withXcodeProject } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const { env } = process;

const unset = ['INSURER_FILE', 'API_URL', 'APP_ID', 'EAS_PROJECT_ID'].filter((name) => !env[name]);
if (env.EAS_BUILD_PROFILE === 'production' && unset.length > 0) {
  throw new Error(
    `A store build must not fall back on the demo's values. Set ${unset.join(', ')}.`,
  );
}

const root = path.resolve(__dirname, '../..');
const readJson = (file: string) =>
  JSON.parse(new TextDecoder().decode(readFileSync(path.resolve(root, file))));

const insurer = readJson(env.INSURER_FILE ?? 'config/demo-insurer.json');
const { brand } = insurer.colors;
const api = new URL(env.API_URL ?? 'http://localhost:3000');
const appId = env.APP_ID ?? 'com.example.insurance';

/** Phones open an https link in the app once the server vouches for it under `/.well-known`. */
const takesLinks = api.protocol === 'https:';
/** Android cannot say "all but the console", so these are the screens that mail links to. */
const linkedPaths = [
  '/pay',
  '/express-pay',
  '/policies',
  '/claims',
  '/changes',
  '/documents',
  '/id-card',
];

const reasons = {
  en: {
    NSCameraUsageDescription: 'The camera takes photos of the damage for your claim.',
    NSPhotoLibraryUsageDescription: 'The photos that you choose are added to your claim.',
    NSFaceIDUsageDescription: 'Face ID unlocks your account.',
    NSLocationWhenInUseUsageDescription:
      'Your position finds places near you, and goes on a claim or roadside request when you choose.',
  },
  es: {
    NSCameraUsageDescription: 'La cámara toma fotos de los daños para su reclamo.',
    NSPhotoLibraryUsageDescription: 'Las fotos que elija se agregan a su reclamo.',
    NSFaceIDUsageDescription: 'Face ID desbloquea su cuenta.',
    NSLocationWhenInUseUsageDescription:
      'Su ubicación sirve para buscar lugares cercanos y, si lo elige, va en un reclamo o en una solicitud de asistencia.',
  },
};

/** Libraries and the project template declare these for features that the app does not use. */
const unusedOnAndroid = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_SETTINGS',
];

const config: ExpoConfig = {
  name: insurer.name,
  slug: 'car-insurance-account',
  version: readJson('package.json').version,
  scheme: appId,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { es: { ios: reasons.es } },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: { ...reasons.en },
    associatedDomains: takesLinks ? [`applinks:${api.hostname}`] : [],
  },
  android: {
    package: appId,
    // A restored database could not be opened anyway: its key never leaves the device.
    allowBackup: false,
    // The photo picker asks for this, but does not declare it.
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: unusedOnAndroid.map((name) => `android.permission.${name}`),
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: brand },
    intentFilters: takesLinks
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: linkedPaths.map((pathPrefix) => ({
              scheme: 'https',
              host: api.hostname,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-font', { fonts: ['./assets/fonts/Overpass-Bold.ttf'] }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', backgroundColor: brand }],
    'expo-secure-store',
    'expo-local-authentication',
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: brand, defaultChannel: 'default' },
    ],
    '@maplibre/maplibre-react-native',
    // Cards and bank accounts only: no Apple Pay or Google Pay.
    ['@stripe/stripe-react-native', { merchantIdentifier: [], enableGooglePay: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
  ],
  experiments: { reactCompiler: true },
  extra: { apiOrigin: api.origin, insurer, eas: { projectId: env.EAS_PROJECT_ID } },
};

/**
 * Asked for a source map, Hermes moves its debugging tables there, which takes a quarter off the
 * bundle. Android's release build asks by itself.
 */
export default withXcodeProject(config, (project) => {
  project.modResults.addBuildProperty(
    'SOURCEMAP_FILE',
    '"$(SRCROOT)/main.jsbundle.map"',
    'Release',
  );
  return project;
});
