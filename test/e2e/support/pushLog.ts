import { expect } from '@playwright/test';
import { isMatch } from 'es-toolkit/compat';
import { getUrl } from '../../../dev/addresses';
import { directoryCollection } from '../../../domain/accounts/directory';
import { pendingNotificationsCollection } from '../../../functions/src/notifications/pendingNotification';
import { ports } from '../../support/ports';

/** What the phones of one story's district receive. Every push must be expected by the story. */
export class PushLog {
  private readonly expectedIndexes = new Set<number>();
  private readonly allowedPushes = [];

  constructor(private readonly district) {}

  /** Waits until each of `accounts` has received one more push that has `expectedFields`. */
  async expect(accounts, expectedFields) {
    for (const account of accounts) {
      await expect(async () => {
        const pushes = (await this.fetchUnexpected()).filter(
          (push) => push.accountId === account.id,
        );
        const message = `pushes to ${account.display_name}`;
        expect(
          pushes.map((push) => push.payload),
          message,
        ).toContainEqual(expect.objectContaining(expectedFields));
        const matcher = expect.objectContaining(expectedFields);
        this.expectedIndexes.add(
          pushes.find((push) => matcher.asymmetricMatch(push.payload)).index,
        );
      }).toPass({ timeout: 30_000, intervals: [100] });
    }
  }

  /** Like `expect`, for pushes whose number depends on timing, as that of merged messages does. */
  async expectAtLeastOne(accounts, expectedFields) {
    await this.expect(accounts, expectedFields);
    this.allowedPushes.push(
      ...accounts.map(({ id }) => ({ accountId: id, payload: expectedFields })),
    );
  }

  async assertNothingUnexpected() {
    const { db, id: district_id } = this.district;
    await expect
      .poll(() => db.find(pendingNotificationsCollection, { district_id, state: 'pending' }))
      .toEqual([]);
    const entries = await db.find(directoryCollection, { district_id });
    const names = new Map(entries.map((entry) => [entry.id, entry.display_name]));
    const unexpected = (await this.fetchUnexpected())
      .filter((push) => names.has(push.accountId))
      .filter((push) => !this.allowedPushes.some((allowed) => isMatch(push, allowed)))
      .map(
        ({ accountId, payload }) =>
          `${names.get(accountId)}: ${payload.title} (${payload.urgency})`,
      );
    expect(unexpected, 'notifications that the story did not expect').toEqual([]);
  }

  private async fetchUnexpected() {
    const pushes = await (await fetch(`${getUrl(ports.standIns)}/pushes`)).json();
    return pushes
      .map((push, index) => ({ ...push, index }))
      .filter(({ index }) => !this.expectedIndexes.has(index));
  }
}
