import type { ExpoConfig } from 'expo/config';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const NAVY = '#1e3a8a';
const BLACK = '#000000';
const SPLASH_IMAGE = './assets/images/splash.png';

// .env.example describes these variables.
const applicationId = process.env.APPLICATION_ID || 'org.example.musterbell';
const buildNumber = process.env.BUILD_NUMBER || '1';
const hasCriticalAlerts = process.env.IOS_CRITICAL_ALERTS === 'true';
const googleServicesFile = process.env.ANDROID_GOOGLE_SERVICES_FILE || undefined;
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

const soundPaths = readdirSync(join(__dirname, 'assets/sounds'))
  .filter((fileName) => fileName.endsWith('.wav'))
  .map((fileName) => `./assets/sounds/${fileName}`);

const plugins: ExpoConfig['plugins'] = [
  [
    // Dark in both colour schemes: the app may be opened by someone hiding in an unlit room.
    'expo-splash-screen',
    {
      image: SPLASH_IMAGE,
      imageWidth: 120,
      backgroundColor: NAVY,
      dark: { image: SPLASH_IMAGE, backgroundColor: BLACK },
    },
  ],
  [
    'expo-notifications',
    {
      icon: './assets/images/notification_icon.png',
      color: NAVY,
      sounds: soundPaths,
      // SIGNED_OUT_CHANNEL_ID in domain/push/androidChannels.ts.
      defaultChannel: 'signed_out_v1',
    },
  ],
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  'expo-asset',
  'expo-font',
  'expo-web-browser',
  './plugins/withConnectionPings',
];

if (googleIosClientId) {
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  plugins.push(['react-native-nitro-google-signin', { iosUrlScheme }]);
}

const config: ExpoConfig = {
  name: 'Musterbell',
  slug: 'musterbell',
  scheme: 'musterbell',
  version: '1.0.0',
  orientation: 'portrait',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  // The root view shows between the splash screen and the first frame, and is white by default.
  backgroundColor: BLACK,
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      // Code signing fails with this entitlement until Apple has granted it.
      ...(hasCriticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    googleServicesFile,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive_icon.png', backgroundColor: NAVY },
    allowBackup: false,
    permissions: ['android.permission.ACCESS_NOTIFICATION_POLICY'],
    // Libraries and Expo's template declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  plugins,
};

export default config;
