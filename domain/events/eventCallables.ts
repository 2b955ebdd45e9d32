import { z } from 'zod';
import { ADMIN_ROLES } from '../accounts/account';
import { defineCallable } from '../callable';
import { createRequiredTextSchema, idSchema, TEXT_LIMITS } from '../fields';
import { startRequestSchema, type StartResult } from './countdown';
import { outcomeSchema } from './event';
import { eventDetailsSchema } from './eventDetails';

export const eventRequestSchema = z.object({ event_id: idSchema });

export type ActivationResult =
  | StartResult
  | { status: 'too_early'; remaining_ms: number }
  /** The server has not received `begin` for this id. */
  | { status: 'not_found' };

/** One function serves the whole start, so `warm` prepares the instance that activates. */
export const alarmCallable = defineCallable('alarm', {
  warm: { request: z.object({}), response: z.void() },
  begin: { request: startRequestSchema, response: z.custom<StartResult>() },
  // Takes the whole request so that a cancel that overtakes its begin can store the event.
  cancel: { request: startRequestSchema, response: z.custom<StartResult>() },
  activate: { request: eventRequestSchema, response: z.custom<ActivationResult>() },
});

const pinnedTextSchema = createRequiredTextSchema('Instruction', TEXT_LIMITS.pinnedInstruction);

export const eventsCallable = defineCallable('events', {
  end: {
    roles: ADMIN_ROLES,
    request: eventRequestSchema.extend({ outcome: outcomeSchema }),
    response: z.void(),
  },
  /** Allowed for the starter and administrators. */
  setDetails: {
    request: eventRequestSchema.extend({ details: eventDetailsSchema }),
    response: z.void(),
  },
  /** A null `text` removes the pinned instruction. */
  pinInstruction: {
    roles: ADMIN_ROLES,
    request: eventRequestSchema.extend({ text: pinnedTextSchema.nullable() }),
    response: z.void(),
  },
  /** Allowed for the starter. */
  flagMistake: { request: eventRequestSchema, response: z.void() },
});
