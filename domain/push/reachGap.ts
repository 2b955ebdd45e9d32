import type { Account } from '../accounts/account';
import { isUnassigned } from '../accounts/assignment';
import { DORMANT_AFTER_DAYS, isDeviceDormant, type Device, type DevicePlatform } from './device';

/** Why an alarm would miss a person. With "critical_off" it arrives, but may make no sound. */
export const REACH_GAP_LABELS = {
  no_school: 'No school',
  never_signed_in: 'Never signed in',
  no_phone: 'No phone',
  dormant: `Not opened in ${DORMANT_AFTER_DAYS} days`,
  alerts_off: 'Alerts off',
  no_channel: 'Delivery not set up',
  critical_off: 'Critical alerts off',
} as const;
export type ReachGap = keyof typeof REACH_GAP_LABELS;

/** Returns null if at least one of the account's `devices` would sound an alarm. */
export function findReachGap(
  account: Account,
  devices: readonly Device[],
  unconfiguredPlatforms: readonly DevicePlatform[],
  now: number,
): ReachGap | null {
  if (isUnassigned(account, undefined)) return 'no_school';
  if (account.auth_user_id === null) return 'never_signed_in';
  if (devices.length === 0) return 'no_phone';
  const recentDevices = devices.filter((device) => !isDeviceDormant(device, now));
  if (recentDevices.length === 0) return 'dormant';
  const allowedDevices = recentDevices.filter((device) => device.alerts_allowed);
  if (allowedDevices.length === 0) return 'alerts_off';
  const reachableDevices = allowedDevices.filter(
    (device) => !unconfiguredPlatforms.includes(device.platform),
  );
  if (reachableDevices.length === 0) return 'no_channel';
  return reachableDevices.some((device) => device.critical_allowed) ? null : 'critical_off';
}

export function isUnreachable({ gap }: { gap: ReachGap }): boolean {
  return gap !== 'critical_off';
}
