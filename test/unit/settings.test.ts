import { readFileSync } from 'node:fs';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { listMissingSettings, readApnsSettings } from '../../functions/src/settings';
import { readSettings } from '../../src/config/settings';

function setEnvironment(variables) {
  for (const [name, value] of Object.entries(variables)) vi.stubEnv(name, value);
}

afterEach(() => vi.unstubAllEnvs());

describe('the app', () => {
  beforeEach(() => {
    const exampleNames = readFileSync('.env.example', 'utf8').match(/^EXPO_PUBLIC_\w+/gm);
    for (const name of exampleNames) vi.stubEnv(name, 'value');
  });

  test('needs only the variables of the example file', () => {
    expect(readSettings('ios')).toHaveProperty('firebase', { apiKey: 'value', projectId: 'value' });
  });

  test('names each variable that is absent or blank', () => {
    setEnvironment({
      EXPO_PUBLIC_FIREBASE_API_KEY: undefined,
      EXPO_PUBLIC_MICROSOFT_CLIENT_ID: ' ',
    });

    expect(readSettings('web')).toEqual({
      missingNames: ['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_MICROSOFT_CLIENT_ID'],
    });
  });

  test('needs the iOS client id only on iOS', () => {
    setEnvironment({ EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '' });

    expect(readSettings('android')).not.toHaveProperty('missingNames');
    expect(readSettings('ios')).toEqual({ missingNames: ['EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID'] });
  });
});

describe('the functions', () => {
  const APNS_IDENTIFIERS = { APNS_KEY_ID: 'key', APNS_TEAM_ID: 'team', APNS_BUNDLE_ID: 'bundle' };

  beforeEach(() => {
    setEnvironment({ GOOGLE_WEB_CLIENT_ID: 'id', MICROSOFT_CLIENT_ID: 'id', APNS_KEY: 'none' });
  });

  test('run without APNs', () => {
    expect(listMissingSettings()).toEqual([]);
    expect(readApnsSettings()).toBeNull();
  });

  test('name what a partial APNs setup lacks', () => {
    setEnvironment({ ...APNS_IDENTIFIERS, APNS_TEAM_ID: '' });

    expect(listMissingSettings()).toEqual(['APNS_TEAM_ID', 'APNS_KEY']);
    expect(readApnsSettings()).toBeNull();
  });

  test('use production APNs once its setup is complete', () => {
    const key = '-----BEGIN PRIVATE KEY-----';
    setEnvironment({ ...APNS_IDENTIFIERS, APNS_KEY: key });

    expect(readApnsSettings()).toEqual({
      bundleId: 'bundle',
      providerOptions: { token: { key, keyId: 'key', teamId: 'team' }, production: true },
    });
  });
});
