import { createPushSender } from '../../functions/src/push/pushSender';

/** The first send of each alarm dies halfway, and in the second the Android channel fails. */
export function createFaultyPushSender() {
  const deliveries = [];
  const attemptCounts = new Map<string, number>();

  async function send(accountIds, payload, devices) {
    const attemptCount = (attemptCounts.get(payload.notificationId) ?? 0) + 1;
    attemptCounts.set(payload.notificationId, attemptCount);
    const isAlarm = payload.kind === 'start' || payload.kind === 'need_help';
    const sender = createPushSender(async (platform) => ({
      async send(device) {
        if (isAlarm && attemptCount === 2 && platform === 'android') return 'failed';
        deliveries.push({ accountId: device.account_id, payload });
        return 'accepted';
      },
    }));
    if (!isAlarm || attemptCount > 1) return sender.send(accountIds, payload, devices);
    await sender.send(accountIds.slice(accountIds.length / 2), payload, devices);
    throw new Error('Injected fault: the send died halfway.');
  }
  return { send, deliveries };
}
