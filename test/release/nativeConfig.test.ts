import { beforeAll, expect, test } from 'vitest';
import { SIGNED_OUT_CHANNEL_ID } from '../../domain/push/androidChannels';
import { SOUND_NAMES } from '../../domain/push/pushGateway';
import { runExpo } from './support/runCommand';

const CRITICAL_ALERTS = 'com.apple.developer.usernotifications.critical-alerts';
const TIME_SENSITIVE = 'com.apple.developer.usernotifications.time-sensitive';

let defaultBuild;
let configuredBuild;

async function introspectConfig(settings) {
  const { stdout } = await runExpo(['config', '--type', 'introspect', '--json'], settings);
  const { plugins, _internal } = JSON.parse(stdout);
  const { ios, android } = _internal.modResults;
  return { plugins, ...ios, manifest: android.manifest.manifest };
}

beforeAll(async () => {
  defaultBuild = await introspectConfig({});
  configuredBuild = await introspectConfig({
    IOS_CRITICAL_ALERTS: 'true',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
  });
});

test('the critical-alert entitlement follows its setting', () => {
  expect(configuredBuild.entitlements[CRITICAL_ALERTS]).toBe(true);
  expect(defaultBuild.entitlements[CRITICAL_ALERTS]).toBeUndefined();
});

test('every iOS build may receive time-sensitive pushes', () => {
  expect(Object.keys(defaultBuild.entitlements).sort()).toEqual([
    'aps-environment',
    TIME_SENSITIVE,
  ]);
});

test('the Google sign-in URL scheme follows the iOS client id', () => {
  const listGoogleSchemes = ({ infoPlist }) =>
    infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes).filter((scheme) =>
      scheme.includes('google'),
    );

  expect(listGoogleSchemes(configuredBuild)).toEqual(['com.googleusercontent.apps.123-abc']);
  expect(listGoogleSchemes(defaultBuild)).toEqual([]);
});

test('every sound that a push can name is bundled', () => {
  const [, { sounds }] = defaultBuild.plugins.find(([name]) => name === 'expo-notifications');

  expect(sounds.sort()).toEqual(SOUND_NAMES.map((name) => `./assets/sounds/${name}.wav`).sort());
});

test('Android backups are off', () => {
  expect(configuredBuild.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the default Android channel is the one that sign-out blocks', () => {
  expect(configuredBuild.manifest.application[0]['meta-data']).toContainEqual({
    $: {
      'android:name': 'com.google.firebase.messaging.default_notification_channel_id',
      'android:value': SIGNED_OUT_CHANNEL_ID,
    },
  });
});

test('Android has no microphone, location or storage permission', () => {
  const permissions = configuredBuild.manifest['uses-permission'].map(({ $: attributes }) => [
    attributes['android:name'].replace('android.permission.', ''),
    attributes['tools:node'] ?? 'request',
  ]);

  expect(Object.fromEntries(permissions)).toEqual({
    ACCESS_NOTIFICATION_POLICY: 'request',
    INTERNET: 'request',
    MODIFY_AUDIO_SETTINGS: 'request',
    VIBRATE: 'request',
    READ_EXTERNAL_STORAGE: 'remove',
    WRITE_EXTERNAL_STORAGE: 'remove',
    SYSTEM_ALERT_WINDOW: 'remove',
    WRITE_SETTINGS: 'remove',
  });
});

test('iOS asks for no protected resource and no background mode', () => {
  const keys = Object.keys(configuredBuild.infoPlist);

  expect(keys.filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual([]);
});
