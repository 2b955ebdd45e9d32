import which from 'which';
import { startHttpServer } from './httpServer';

const PROGRAMS = {
  java: 'Install Java 17 or later, which the Firestore emulator runs on.',
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
};

export function assertProgramsInstalled(): void {
  for (const [command, instruction] of Object.entries(PROGRAMS)) {
    if (!which.sync(command, { nothrow: true })) {
      throw new Error(`"${command}" is not on PATH. ${instruction}`);
    }
  }
}

export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  for (const [serviceName, port] of Object.entries(ports)) {
    const stopProbe = await startHttpServer(undefined, port).catch(() => {
      throw new Error(
        `Port ${port} (${serviceName}) is in use. Free it, or set MUSTERBELL_PORT to the first of ten free ports.`,
      );
    });
    await stopProbe();
  }
}
