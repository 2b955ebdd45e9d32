import type { Notice } from '../../../domain/notifications/notice';
import { ignoreAlreadyExists } from '../core/conflicts';
import type { Batch } from '../core/database';
import type { ServerServices } from '../core/services';
import { deliverNotification } from './deliverNotification';
import { buildPendingNotification, pendingNotificationsCollection } from './pendingNotification';

/**
 * Commits `batch` together with the notification that announces it, and then sends that. `key`
 * identifies the occurrence: the commit fails with ALREADY_EXISTS if it was announced before.
 */
export async function commitAndNotify(
  services: ServerServices,
  batch: Batch,
  notice: Notice,
  key: string,
): Promise<void> {
  const pending = buildPendingNotification(notice, key, services.getTime());
  await batch.create(pendingNotificationsCollection, pending).commit();
  await deliverNotification(services, pending, notice.event);
}

/** Sends `notice`, unless the occurrence `key` was announced before. */
export async function notifyOnce(
  services: ServerServices,
  notice: Notice,
  key: string,
): Promise<void> {
  await commitAndNotify(services, services.db.createBatch(), notice, key).catch(
    ignoreAlreadyExists,
  );
}
