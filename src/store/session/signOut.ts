import { withTimeout } from 'es-toolkit';
import { signOutOfFirebase } from '../../api/session';
import { selectUnsentItems } from '../slices/outboxSlice';
import { signedOut, type SignOutReason } from '../slices/sessionSlice';
import type { AppThunk, RootState } from '../types';

const UNREGISTER_TIMEOUT_MS = 3_000;

/** How many things that the person entered would be lost by signing out. */
export function selectUnsentCount(state: RootState): number {
  // A queued roll call is counted by its draft.
  const queuedItems = selectUnsentItems(state).filter((item) => item.kind !== 'roll_call');
  return queuedItems.length + Object.keys(state.rollCallDrafts.byId).length;
}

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
