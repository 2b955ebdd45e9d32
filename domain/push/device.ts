import { z } from 'zod';
import { roleSchema, type Account } from '../accounts/account';
import { defineCollection } from '../collection';
import { timestampSchema } from '../fields';

/** The account fields copied onto each device, so that an audience is found without reading accounts. */
const recipientSchema = z.object({
  account_id: z.string(),
  district_id: z.string(),
  school_id: z.string().nullable(),
  role: roleSchema,
  is_responder: z.boolean(),
});
export type Recipient = z.infer<typeof recipientSchema>;

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

export const PLATFORM_LABELS: Record<DevicePlatform, string> = {
  ios: 'iPhone',
  android: 'Android phone',
};

const deviceSchema = recipientSchema.extend({
  id: z.string(),
  push_token: z.string(),
  platform: z.enum(DEVICE_PLATFORMS),
  app_version: z.string(),
  alerts_allowed: z.boolean(),
  /** Critical alerts on iOS; Do Not Disturb override on Android. */
  critical_allowed: z.boolean(),
  updated_at: timestampSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export type AlertPermissions = Pick<Device, 'alerts_allowed' | 'critical_allowed'>;

/** `tokenHash` is the SHA-256 of the push token. */
export function getDeviceId(accountId: string, tokenHash: string): string {
  return `${accountId}_${tokenHash}`;
}

export function toRecipient(account: Account): Recipient {
  const { id, district_id, school_id, role, is_responder } = account;
  return { account_id: id, district_id, school_id, role, is_responder };
}

export const devicesCollection = defineCollection('devices', deviceSchema);

export const DORMANT_AFTER_DAYS = 60;

/** True when the app on `device` has not refreshed its row for DORMANT_AFTER_DAYS. */
export function isDeviceDormant(device: Pick<Device, 'updated_at'>, now: number): boolean {
  return now - device.updated_at > DORMANT_AFTER_DAYS * 24 * 60 * 60_000;
}
