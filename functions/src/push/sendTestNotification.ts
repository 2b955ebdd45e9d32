import { eventsCollection } from '../../../domain/events/event';
import { isInLockdown } from '../../../domain/notifications/alertStyle';
import { getLockdownSchoolIds } from '../../../domain/notifications/pushPlan';
import { devicesCollection } from '../../../domain/push/device';
import {
  createTestPayload,
  type NotificationTestResult,
} from '../../../domain/push/notificationTest';
import type { CallerContext } from '../core/callable';
import { listUnconfiguredPlatforms } from './unconfiguredPlatforms';

export async function sendTestNotification(
  context: CallerContext,
  { test_id }: { test_id: string },
): Promise<NotificationTestResult> {
  const { db, push, caller } = context;
  const [devices, activeEvents] = await Promise.all([
    db.find(devicesCollection, { account_id: caller.id }),
    db.find(eventsCollection, { district_id: caller.district_id, state: 'active' }),
  ]);
  const isSilent = isInLockdown(caller.school_id, getLockdownSchoolIds(activeEvents));
  const results = await push.send([caller.id], createTestPayload(test_id, isSilent), devices);

  const batch = db.createBatch();
  for (const { device, status } of results) {
    if (status === 'unregistered') batch.delete(devicesCollection, device.id);
  }
  await batch.commit();

  return {
    devices: results.map(({ device: { platform, alerts_allowed }, status }) => ({
      platform,
      alerts_allowed,
      status,
    })),
    unconfigured_platforms: listUnconfiguredPlatforms(context),
    is_silent: isSilent,
  };
}
