import { z } from 'zod';
import { defineCallable } from '../callable';
import { idSchema } from '../fields';

const operation = { request: z.object({ call_id: idSchema }), response: z.void() };

export const helpCallable = defineCallable('help', {
  /** `replaces_id` is the taker that the person saw, so that two cannot both think they are alone. */
  take: {
    ...operation,
    request: operation.request.extend({ replaces_id: idSchema.nullable().default(null) }),
  },
  release: operation,
  close: operation,
});
