import type { ExpoConfig } from 'expo/config';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const root = path.resolve(__dirname, '../..');
const readJson = (file: string) => JSON.parse(readFileSync(path.resolve(root, file), 'utf8'));

const insurer = readJson(process.env.INSURER_FILE ?? 'config/demo-insurer.json');
const apiOrigin = new URL(process.env.API_URL ?? 'http://localhost:3000').origin;
const appId = process.env.APP_ID ?? 'com.example.insurance';

const config: ExpoConfig = {
  name: insurer.name,
  slug: 'car-insurance-account',
  version: readJson('package.json').version,
  scheme: appId,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription: 'The camera takes photos of the damage for your claim.',
      NSPhotoLibraryUsageDescription: 'The photos that you choose are added to your claim.',
    },
  },
  // A restored database could not be opened anyway: its key never leaves the device.
  android: {
    package: appId,
    allowBackup: false,
    // The photo picker asks for this, but does not declare it.
    permissions: ['android.permission.CAMERA'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: insurer.colors.brand,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-font', { fonts: ['./assets/fonts/Overpass-Bold.ttf'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', backgroundColor: insurer.colors.brand },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your account.' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position tells roadside help where you are, and finds places near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: insurer.colors.brand,
        defaultChannel: 'default',
      },
    ],
    '@maplibre/maplibre-react-native',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
  ],
  experiments: { reactCompiler: true },
  extra: { apiOrigin, insurer },
};

export default config;
