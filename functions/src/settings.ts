import { defineBoolean, defineSecret, defineString } from 'firebase-functions/params';
import type { ApnsSettings } from './push/apnsChannel';

// functions/.env.example describes these. Their values exist only at run time, not during a deploy.
const googleWebClientId = defineString('GOOGLE_WEB_CLIENT_ID');
const googleIosClientId = defineString('GOOGLE_IOS_CLIENT_ID', { default: '' });
const microsoftClientId = defineString('MICROSOFT_CLIENT_ID');
const apnsKeyId = defineString('APNS_KEY_ID', { default: '' });
const apnsTeamId = defineString('APNS_TEAM_ID', { default: '' });
const apnsBundleId = defineString('APNS_BUNDLE_ID', { default: '' });
const apnsSandbox = defineBoolean('APNS_SANDBOX', { default: false });
export const fcmEnabled = defineBoolean('FCM_ENABLED', { default: false });

/** Firebase has no optional secrets, so any value that is not a private key counts as unset. */
export const apnsKey = defineSecret('APNS_KEY', {
  label: 'APNS_KEY (type "none" if you have no APNs key yet)',
});

const APNS_IDENTIFIERS = [apnsKeyId, apnsTeamId, apnsBundleId];

function listEmptyNames(params: ReturnType<typeof defineString>[]): string[] {
  return params.filter((param) => param.value().trim() === '').map((param) => param.name);
}

function hasApnsKey(): boolean {
  return apnsKey.value().includes('-----BEGIN PRIVATE KEY-----');
}

function listMissingApnsNames(): string[] {
  return [...listEmptyNames(APNS_IDENTIFIERS), ...(hasApnsKey() ? [] : [apnsKey.name])];
}

/** APNs is optional, so its settings count as missing only once one of them is set. */
export function listMissingSettings(): string[] {
  const usesApns = hasApnsKey() || APNS_IDENTIFIERS.some((param) => param.value() !== '');
  return [
    ...listEmptyNames([googleWebClientId, microsoftClientId]),
    ...(usesApns ? listMissingApnsNames() : []),
  ];
}

/** Returns null unless every APNs setting is present. */
export function readApnsSettings(): ApnsSettings | null {
  if (listMissingApnsNames().length > 0) return null;
  return {
    bundleId: apnsBundleId.value(),
    providerOptions: {
      token: { key: apnsKey.value(), keyId: apnsKeyId.value(), teamId: apnsTeamId.value() },
      production: !apnsSandbox.value(),
    },
  };
}

export function getGoogleClientIds(): string[] {
  return [googleWebClientId.value(), googleIosClientId.value()].filter(Boolean);
}

export function getMicrosoftClientIds(): string[] {
  return [microsoftClientId.value()].filter(Boolean);
}
