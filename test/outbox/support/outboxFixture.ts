import { onTestFinished } from 'vitest';
import { messagesCollection } from '../../../domain/messages/message';
import { getEventAccountId, staffStatusCollection } from '../../../domain/status/staffStatus';
import { chooseStatus } from '../../../src/store/slices/statusSlice';
import { startFunctionsHost } from '../../support/simulation/functionsHost';
import { SimulatedPhone } from '../../support/simulation/simulatedPhone';
import { createTestSchool } from '../../support/testSchool';
import { createTestServer } from '../../support/testServer';

export const server = await createTestServer({ getTime: Date.now });
const { db, services } = server;

/** A school with an active Hold. Phones opened with it are closed when the test ends. */
export async function createOutboxFixture() {
  const people = await createTestSchool(db);
  const event = await people.district.addEvent(people.teacher, { type: 'hold' });
  const host = startFunctionsHost(services, people.district.id);
  onTestFinished(host.stop);

  async function openPhone(clockSkewMs = 0, account = people.teacher) {
    const phone = await SimulatedPhone.create(services.auth, host, account, clockSkewMs);
    onTestFinished(() => phone.close());
    return phone;
  }
  return { ...people, event, openPhone };
}

export function tapStatus(phone, event, status, note = null) {
  return phone.store.dispatch(chooseStatus(event, { status, note, location: null }));
}

export function readStatus(event, account) {
  return db.get(staffStatusCollection, getEventAccountId(event.id, account.id));
}

export async function readMessageBodies(event) {
  const messages = await db.find(messagesCollection, { event_id: event.id });
  return messages.sort((a, b) => a.sent_at - b.sent_at).map(({ body }) => body);
}
