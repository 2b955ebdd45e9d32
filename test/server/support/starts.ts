import { randomUUID } from 'node:crypto';
import { COUNTDOWN_MS } from '../../../domain/events/countdown';
import { alarmCallable } from '../../../domain/events/eventCallables';

export function createStartRequest(starter, overrides = {}) {
  return {
    event_id: randomUUID(),
    school_id: starter.school_id,
    type: 'lockdown',
    is_drill: false,
    ...overrides,
  };
}

export async function beginStart(server, starter, overrides = {}) {
  const request = createStartRequest(starter, overrides);
  await server.call(starter, alarmCallable, 'begin', request);
  return request;
}

/** Begins, waits out the countdown on the server's clock and activates. */
export async function completeStart(server, starter, overrides = {}) {
  const request = await beginStart(server, starter, overrides);
  server.advanceTime(COUNTDOWN_MS);
  return server.call(starter, alarmCallable, 'activate', request);
}
