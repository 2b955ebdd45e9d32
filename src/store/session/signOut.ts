import { withTimeout } from 'es-toolkit';
import { signOutOfFirebase } from '../../api/session';
import { signedOut, type SignOutReason } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

const UNREGISTER_TIMEOUT_MS = 3_000;

/** Removes this device's registration and everything stored for the account. */
export function signOut(reason: SignOutReason | null = null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { backend, push, startNotice, flushSlice }) => {
    // Signing out must work offline, so a failure to unregister does not stop it.
    await Promise.allSettled([
      withTimeout(() => push.unregister(), UNREGISTER_TIMEOUT_MS),
      startNotice.withdraw(),
    ]);
    dispatch(signedOut(reason));
    await Promise.all([flushSlice('session'), signOutOfFirebase(backend)]);
  };
}
