import { eventsCollection, type SafetyEvent } from '../../../domain/events/event';
import type { CallerContext } from '../core/callable';
import type { Versioned } from '../core/database';
import { createAccessRefusal, createRefusal, requireInScope } from '../core/refusal';

/** Reads an event of a school that the caller takes part in. */
export async function loadEvent(
  { db, caller }: CallerContext,
  eventId: string,
): Promise<Versioned<SafetyEvent>> {
  const stored = await db.getVersioned(eventsCollection, eventId);
  if (!stored) throw createAccessRefusal();
  requireInScope(caller, stored.data);
  return stored;
}

export function requireActive(event: SafetyEvent): void {
  if (event.state !== 'active') {
    throw createRefusal('failed-precondition', 'This event is not active.');
  }
}
