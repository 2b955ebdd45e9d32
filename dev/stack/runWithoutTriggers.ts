import { getUrl, type Ports } from '../addresses';

async function setTriggersEnabled(ports: Ports, isEnabled: boolean): Promise<void> {
  const url = `${getUrl(ports.hub)}/functions/${isEnabled ? 'enable' : 'disable'}BackgroundTriggers`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`PUT ${url} returned status ${response.status}.`);
}

/** For bulk writes: the Functions emulator starts a process for each concurrent trigger. */
export async function runWithoutTriggers(ports: Ports, write: () => Promise<void>): Promise<void> {
  await setTriggersEnabled(ports, false);
  try {
    await write();
  } finally {
    await setTriggersEnabled(ports, true);
  }
}
