import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Backend } from '../src/api/backend';
import { getUrl, HOST, type Ports } from './addresses';

export function connectEmulators({ auth, firestore, functions }: Backend, ports: Ports): void {
  connectAuthEmulator(auth, getUrl(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(firestore, HOST, ports.firestore);
  connectFunctionsEmulator(functions, HOST, ports.functions);
}
