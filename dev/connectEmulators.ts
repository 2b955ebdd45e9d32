import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Backend } from '../src/api/backend';
import { getUrl, HOST, type Ports } from './addresses';

export function connectEmulators(
  { auth, firestore, liteFirestore, functions }: Backend,
  ports: Ports,
): void {
  connectAuthEmulator(auth, getUrl(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(firestore, HOST, ports.firestore);
  connectLiteEmulator(liteFirestore, HOST, ports.firestore);
  connectFunctionsEmulator(functions, HOST, ports.functions);
}
