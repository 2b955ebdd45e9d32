import { alarmCallable, eventsCallable } from '../../../domain/events/eventCallables';
import { EMPTY_DETAILS } from '../../../domain/events/eventDetails';
import { ADMINISTRATORS, ENABLED_CALLERS, PARTICIPANTS } from '../../support/accessMatrix';
import { createTestServer } from '../../support/testServer';
import { describeCallableAccess } from '../support/callableAccess';
import { beginStart, createStartRequest } from '../support/starts';

const server = await createTestServer();

function defineEventInput(fields = {}) {
  return async ({ district, callers }) => {
    const event = await district.addEvent(callers.owner, { is_drill: true });
    return { event_id: event.id, ...fields };
  };
}

describeCallableAccess(server, alarmCallable, {
  warm: { allowed: ENABLED_CALLERS, createInput: () => ({}) },
  begin: { allowed: PARTICIPANTS, createInput: ({ callers }) => createStartRequest(callers.owner) },
  cancel: { allowed: ['owner'], createInput: ({ callers }) => beginStart(server, callers.owner) },
  activate: { allowed: ['owner'], createInput: ({ callers }) => beginStart(server, callers.owner) },
});

describeCallableAccess(server, eventsCallable, {
  end: { allowed: ADMINISTRATORS, createInput: defineEventInput({ outcome: 'drill_complete' }) },
  setDetails: {
    allowed: ['owner', ...ADMINISTRATORS],
    createInput: defineEventInput({ details: EMPTY_DETAILS }),
  },
  pinInstruction: {
    allowed: ADMINISTRATORS,
    createInput: defineEventInput({ text: 'Stay inside' }),
  },
  flagMistake: { allowed: ['owner'], createInput: defineEventInput() },
});
