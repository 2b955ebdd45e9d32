import { z } from 'zod';

export function createCountSchema(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max.toLocaleString('en-US')}.`;
  return z.int(message).min(min, message).max(max, message);
}
