export const PROJECT_ID = 'demo-musterbell';
export const HOST = '127.0.0.1';
export const FIREBASE_SETTINGS = { apiKey: 'emulator', projectId: PROJECT_ID };

const SERVICE_NAMES = [
  'web',
  'auth',
  'firestore',
  'functions',
  'standIns',
  'firestoreWebsocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof SERVICE_NAMES)[number], number>;

/** Every service follows the web port, so the app can find them all from its own address. */
export function getPorts(webPort: number): Ports {
  return Object.fromEntries(SERVICE_NAMES.map((name, index) => [name, webPort + index])) as Ports;
}

export function getUrl(port: number): string {
  return `http://${HOST}:${port}`;
}
