import { pick, sortBy } from 'es-toolkit';
import assert from 'node:assert/strict';
import { eventsCollection } from '../../domain/events/event';
import { getHelpCallId, helpCallsCollection } from '../../domain/help/helpCall';
import { messagesCollection } from '../../domain/messages/message';
import { rollCallEntriesCollection, rollCallsCollection } from '../../domain/rollCalls/rollCall';
import { getEventAccountId, staffStatusCollection } from '../../domain/status/staffStatus';
import { selectMessages } from '../../src/store/slices/messagesSlice';
import { selectAssignedRollCalls } from '../../src/store/slices/rollCallsSlice';
import { selectStoredStatus } from '../../src/store/slices/statusSlice';

function hasDelivery(deliveries, accountId, notificationId) {
  return deliveries.some(
    (delivery) =>
      delivery.accountId === accountId && delivery.payload.collapseId === notificationId,
  );
}

/** Each check throws on a violation, and otherwise resolves to the number of things that it checked. */
export const INVARIANTS = {
  async 'one active event a type and school'({ db, schools, lockdown }) {
    const events = await db.find(eventsCollection, { state: 'active' });
    assert.deepEqual(
      events.map(({ school_id, type }) => `${school_id} ${type}`).sort(),
      [
        ...schools.map(({ school }) => `${school.id} shelter`),
        `${lockdown.school_id} lockdown`,
      ].sort(),
    );
    return events.length;
  },

  async 'everyone reachable was alerted'({ db, schools, deliveries }) {
    let checkedCount = 0;
    for (const event of await db.find(eventsCollection, { state: 'active' })) {
      const { staff } = schools.find(({ school }) => school.id === event.school_id);
      for (const { id } of staff.filter((account) => account.id !== event.started_by)) {
        assert.ok(
          hasDelivery(deliveries, id, `start_${event.id}_1`),
          `${id} got no ${event.type} alarm.`,
        );
        checkedCount += 1;
      }
    }
    return checkedCount;
  },

  async 'every message was stored once, in order'({ db, entries }) {
    const messages = sortBy(await db.find(messagesCollection, {}), ['sent_at']);
    for (const { phone, bodies } of entries) {
      const stored = messages.filter(({ sender_id }) => sender_id === phone.account.id);
      assert.deepEqual(
        stored.map(({ body }) => body),
        bodies,
      );
    }
    return messages.length;
  },

  async 'every last status was kept'({ db, lockdown, entries }) {
    const responders = entries.filter(({ status }) => status);
    for (const { phone, status } of responders) {
      const stored = await db.get(
        staffStatusCollection,
        getEventAccountId(lockdown.id, phone.account.id),
      );
      assert.deepEqual(stored && pick(stored, ['status', 'note', 'location']), status);
    }
    return responders.length;
  },

  async 'every standing Need Help is an open call that the administrator was told of'({
    db,
    schools,
    deliveries,
  }) {
    const [principal] = schools[0].staff;
    const statuses = await db.find(staffStatusCollection, { status: 'need_help' });
    for (const { account_id, call_id } of statuses) {
      const callId = getHelpCallId(account_id, call_id);
      assert.equal((await db.get(helpCallsCollection, callId))?.closed_at, null);
      assert.equal(
        hasDelivery(deliveries, principal.id, `need_help_${callId}`),
        account_id !== principal.id,
      );
    }
    return statuses.length;
  },

  async 'every mark was kept'({ db, entries }) {
    let checkedCount = 0;
    for (const { rollCall, marks } of entries.filter((entered) => entered.rollCall)) {
      assert.deepEqual((await db.get(rollCallsCollection, rollCall.id)).marks, marks);
      checkedCount += rollCall.roster.length;
    }
    assert.equal((await db.find(rollCallEntriesCollection, {})).length, checkedCount);
    return checkedCount;
  },

  async 'nothing is shown as sent that the server lacks'({ db, lockdown, startResults, entries }) {
    for (const { event_id } of startResults)
      assert.equal((await db.get(eventsCollection, event_id)).state, 'active');
    const messageIds = new Set((await db.find(messagesCollection, {})).map(({ id }) => id));
    for (const { phone } of entries) {
      const { state, account } = phone;
      assert.deepEqual(state.outbox.items, []);
      for (const { id } of selectMessages(state, lockdown.id) ?? [])
        assert.ok(messageIds.has(id), `Message ${id} is not stored.`);
      for (const { id, state: shownState } of selectAssignedRollCalls(state) ?? []) {
        if (shownState === 'submitted')
          assert.equal((await db.get(rollCallsCollection, id)).state, 'submitted');
      }
      const storedStatus = await db.get(
        staffStatusCollection,
        getEventAccountId(lockdown.id, account.id),
      );
      assert.ok(
        (selectStoredStatus(state, lockdown.id)?.revision ?? 0) <= (storedStatus?.revision ?? 0),
      );
    }
    return startResults.length + entries.length;
  },
};
