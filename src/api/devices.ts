import { deleteDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { accountsCollection } from '../../domain/accounts/account';
import { devicesCollection, getDeviceId, toRecipient, type Device } from '../../domain/push/device';
import type { Backend } from './backend';
import { fetchDocument, getDocumentRef } from './documents';

type DeviceRegistration = Pick<
  Device,
  'push_token' | 'platform' | 'app_version' | 'alerts_allowed' | 'critical_allowed'
>;

/** `tokenHash` is the SHA-256 of the push token. Resolves to the id of the Device row. */
export async function saveDevice(
  backend: Backend,
  accountId: string,
  tokenHash: string,
  registration: DeviceRegistration,
): Promise<string> {
  const account = await fetchDocument(getDocumentRef(backend, accountsCollection, accountId));
  if (!account) throw new Error(`Account ${accountId} does not exist.`);
  const ref = getDocumentRef(backend, devicesCollection, getDeviceId(accountId, tokenHash));
  await setDoc(ref.withConverter(null), {
    ...toRecipient(account),
    ...registration,
    updated_at: serverTimestamp(),
  });
  return ref.id;
}

export function deleteDevice(backend: Backend, deviceId: string): Promise<void> {
  return deleteDoc(getDocumentRef(backend, devicesCollection, deviceId));
}
