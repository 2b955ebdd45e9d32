import { delay } from 'es-toolkit';

export async function waitUntil(description: string, condition: () => unknown, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline)
      throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}.`);
    await delay(20);
  }
}
