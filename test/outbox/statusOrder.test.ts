import { delay } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createOutboxFixture, readStatus, tapStatus } from './support/outboxFixture';

/** Longer than a request takes, which is the precision of the comparison between two devices. */
const CHOICE_INTERVAL_MS = 2_000;

describe.each([-600_000, 600_000])(
  'with a second device whose clock is out by %i ms',
  (clockSkewMs) => {
    async function openTwoDevices() {
      const { event, teacher, openPhone } = await createOutboxFixture();
      const [onlinePhone, offlinePhone] = await Promise.all([openPhone(), openPhone(clockSkewMs)]);
      offlinePhone.setLinkMode('dropped');

      async function tapOnline(status) {
        await tapStatus(onlinePhone, event, status);
        await onlinePhone.waitUntilOutboxSettles();
      }
      async function reconnectAndReadStatus() {
        offlinePhone.setLinkMode('up');
        await offlinePhone.waitUntilOutboxSettles();
        return (await readStatus(event, teacher)).status;
      }
      return {
        tapOnline,
        tapOffline: (status) => tapStatus(offlinePhone, event, status),
        reconnectAndReadStatus,
      };
    }

    test('a long-queued Safe does not replace a Need Help chosen after it', async () => {
      const { tapOnline, tapOffline, reconnectAndReadStatus } = await openTwoDevices();
      await tapOffline('safe');
      await tapOnline('need_help');

      expect(await reconnectAndReadStatus()).toBe('need_help');
    });

    test('a Safe chosen after an unseen Need Help replaces it', async () => {
      const { tapOnline, tapOffline, reconnectAndReadStatus } = await openTwoDevices();
      await tapOnline('need_help');
      await delay(CHOICE_INTERVAL_MS);
      await tapOffline('safe');

      expect(await reconnectAndReadStatus()).toBe('safe');
    });

    test('a Need Help is never refused for its order', async () => {
      const { tapOnline, tapOffline, reconnectAndReadStatus } = await openTwoDevices();
      await tapOnline('safe');
      await tapOffline('need_help');

      expect(await reconnectAndReadStatus()).toBe('need_help');
    });
  },
);
