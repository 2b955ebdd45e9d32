import { memoize } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { onInit } from 'firebase-functions/v2/core';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { createRemoteJWKSet } from 'jose';
import { Agent } from 'node:https';
import type { DevicePlatform } from '../../domain/push/device';
import { Database } from './core/database';
import { createFunctions } from './createFunctions';
import { createApnsChannel } from './push/apnsChannel';
import { createFcmChannel, FCM_AGENT_OPTIONS } from './push/fcmChannel';
import { createPushSender, type PushChannel } from './push/pushSender';
import {
  apnsKey,
  fcmEnabled,
  getGoogleClientIds,
  getMicrosoftClientIds,
  listMissingSettings,
  readApnsSettings,
} from './settings';

const GOOGLE_KEYS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');
const MICROSOFT_KEYS_URL = new URL(
  'https://login.microsoftonline.com/organizations/discovery/v2.0/keys',
);

const app = initializeApp({ httpAgent: new Agent(FCM_AGENT_OPTIONS) });

// A fan-out to Android holds up to 200 TLS connections.
setGlobalOptions({ memory: '512MiB', secrets: [apnsKey] });

// Logged and not thrown: a missing sign-in or APNs setting must not stop every alarm.
onInit(() => {
  const missingNames = listMissingSettings();
  if (missingNames.length > 0) {
    logger.error(`Missing settings: ${missingNames.join(', ')}. See functions/.env.example.`);
  }
});

function isPushConfigured(platform: DevicePlatform): boolean {
  return platform === 'android' ? fcmEnabled.value() : readApnsSettings() !== null;
}

async function createChannel(platform: DevicePlatform): Promise<PushChannel | null> {
  if (platform === 'android') return fcmEnabled.value() ? createFcmChannel(app) : null;
  const apnsSettings = readApnsSettings();
  return apnsSettings && createApnsChannel(apnsSettings);
}

export const musterbell = createFunctions({
  db: new Database(getFirestore(app)),
  auth: getAuth(app),
  push: createPushSender(memoize(createChannel)),
  isPushConfigured,
  identityProviders: {
    google: { keys: createRemoteJWKSet(GOOGLE_KEYS_URL), getClientIds: getGoogleClientIds },
    microsoft: {
      keys: createRemoteJWKSet(MICROSOFT_KEYS_URL),
      getClientIds: getMicrosoftClientIds,
    },
  },
  getTime: Date.now,
});
