import { noop } from 'es-toolkit';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getDeviceId, type AlertPermissions } from '../../../domain/push/device';
import { deleteDevice, saveDevice } from '../../api/devices';
import type { LocalServices } from '../localServices';

const DEVICE_ID_KEY = 'push:deviceId';

/** Writes this phone's Device row, and removes the one that held its previous token. */
export async function saveDeviceRow(
  { backend, storage, computeSha256 }: LocalServices,
  accountId: string,
  token: string,
  permissions: AlertPermissions,
): Promise<void> {
  const tokenHash = await computeSha256(token);
  const deviceId = getDeviceId(accountId, tokenHash);
  const previousId = await storage.getItem(DEVICE_ID_KEY);
  // The rules refuse the delete if the server has already removed the row.
  if (previousId && previousId !== deviceId) deleteDevice(backend, previousId).catch(noop);
  // Stored first, so that sign-out finds the row even if the reply to this write is lost.
  await storage.setItem(DEVICE_ID_KEY, deviceId);
  await saveDevice(backend, accountId, tokenHash, {
    ...permissions,
    push_token: token,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    app_version: Constants.expoConfig?.version ?? 'unknown',
  });
}

/** Offline, the promise does not settle. */
export async function removeDeviceRow({ backend, storage }: LocalServices): Promise<void> {
  const deviceId = await storage.getItem(DEVICE_ID_KEY);
  await storage.removeItem(DEVICE_ID_KEY);
  if (deviceId) await deleteDevice(backend, deviceId);
}
