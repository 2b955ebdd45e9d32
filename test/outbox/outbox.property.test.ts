import { delay } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { eventsCollection } from '../../domain/events/event';
import { reconnectToServer } from '../../src/store/slices/connectionSlice';
import { queueMessage } from '../../src/store/slices/messagesSlice';
import { LINK_MODES } from '../support/simulation/faultyLink';
import {
  createOutboxFixture,
  readMessageBodies,
  readStatus,
  tapStatus,
} from './support/outboxFixture';

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'message',
    'message',
    'message',
    'safe',
    'safe',
    'need_help',
    'need_help',
    'restart',
    ...LINK_MODES,
  ),
  delayMs: fc.constantFrom(0, 5, 20, 60),
});

test(
  'each message arrives once and in order, and the last status chosen is stored',
  { timeout: 600_000 },
  async () => {
    const { district, teacher, openPhone } = await createOutboxFixture();
    const phone = await openPhone(-600_000);

    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 24, size: 'max' }),
      async (steps) => {
        const event = await district.addEvent(teacher, { is_drill: true });
        const expectedBodies = [];
        let expectedStatus;

        for (const [index, { action, delayMs }] of steps.entries()) {
          const text = `Step ${index}`;
          if (action === 'message') {
            expectedBodies.push(text);
            await phone.store.dispatch(queueMessage(event, text));
          } else if (action === 'safe' || action === 'need_help') {
            expectedStatus = expect.objectContaining({ status: action, note: text });
            await tapStatus(phone, event, action, text);
          } else if (action === 'restart') {
            await phone.restartApp();
          } else {
            phone.setLinkMode(action);
          }
          await delay(delayMs);
        }
        phone.setLinkMode('up');
        phone.store.dispatch(reconnectToServer());
        await phone.waitUntilOutboxSettles();

        expect(phone.state.outbox.items).toEqual([]);
        expect(await readMessageBodies(event)).toEqual(expectedBodies);
        expect(await readStatus(event, teacher)).toEqual(expectedStatus);
        await district.db.createBatch().delete(eventsCollection, event.id).commit();
      },
    );

    await fc.assert(property, { seed: 20_270_108, numRuns: 20, endOnFailure: true });
  },
);
