import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import {
  sessionCallable,
  type ApprovalResult,
  type IdentityProof,
} from '../../domain/accounts/sessionCallable';
import type { Unsubscribe } from '../services';
import type { Backend } from './backend';
import { callFunction } from './callFunction';

async function signInToFirebase(backend: Backend, proof: IdentityProof): Promise<void> {
  if (proof.provider === 'google') {
    await signInWithCredential(backend.auth, GoogleAuthProvider.credential(proof.id_token));
    return;
  }
  const { custom_token } = await callFunction(backend, sessionCallable, 'exchangeMicrosoftToken', {
    ...proof,
    provider: 'microsoft',
  });
  await signInWithCustomToken(backend.auth, custom_token);
}

export async function requestApproval(
  backend: Backend,
  proof: IdentityProof,
  districtId: string | null,
): Promise<ApprovalResult> {
  await signInToFirebase(backend, proof);
  return callFunction(backend, sessionCallable, 'approve', { ...proof, district_id: districtId });
}

/** Also detects a revoked account, as every callable does. */
export async function fetchServerTime(backend: Backend): Promise<number> {
  return (await callFunction(backend, sessionCallable, 'check', {})).server_time;
}

export function signOutOfFirebase({ auth }: Backend): Promise<void> {
  return signOut(auth);
}

export function listenToAuthUser(
  { auth }: Backend,
  onChange: (uid: string | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}

export function listenToRevocation(backend: Backend, handler: () => void): Unsubscribe {
  backend.revocationHandlers.add(handler);
  return () => backend.revocationHandlers.delete(handler);
}
