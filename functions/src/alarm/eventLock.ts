import { z } from 'zod';
import { defineCollection } from '../../../domain/collection';
import type { SafetyEvent } from '../../../domain/events/event';

/** A lock exists for as long as a real event of its school and type is active. */
export const eventLocksCollection = defineCollection(
  'eventLocks',
  z.object({ id: z.string(), event_id: z.string() }),
);

export function getEventLockId({ school_id, type }: SafetyEvent): string {
  return `${school_id}_${type}`;
}
