import { z } from 'zod';
import { defineCallable } from '../callable';
import { idSchema } from '../fields';

const operation = { request: z.object({ call_id: idSchema }), response: z.void() };

export const helpCallable = defineCallable('help', {
  take: operation,
  release: operation,
  close: operation,
});
