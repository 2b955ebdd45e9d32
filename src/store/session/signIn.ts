import { withTimeout } from 'es-toolkit';
import type { Provider } from '../../../domain/accounts/account';
import type { ApprovalResult, IdentityProof } from '../../../domain/accounts/sessionCallable';
import { requestApproval, signOutOfFirebase } from '../../api/session';
import { accountReceived, signedOut } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

const APPROVAL_TIMEOUT_MS = 10_000;

/** Runs the provider's sign-in. Resolves to null if the person cancels. */
export function requestIdentityProof(provider: Provider): AppThunk<Promise<IdentityProof | null>> {
  return async (_dispatch, _getState, { identity, createId, computeSha256 }) => {
    const nonce = createId();
    const idToken = await identity.requestIdToken(provider, await computeSha256(nonce));
    return idToken === null ? null : { provider, id_token: idToken, nonce };
  };
}

/** Leaves the person signed out unless the result is "approved" or "unassigned". */
export function signIn(
  proof: IdentityProof,
  districtId: string | null,
): AppThunk<Promise<ApprovalResult>> {
  return async (dispatch, getState, { backend }) => {
    try {
      const result = await withTimeout(
        () => requestApproval(backend, proof, districtId),
        APPROVAL_TIMEOUT_MS,
      );
      if ('account' in result) {
        if (getState().session.dataOwnerId !== result.account.id) dispatch(signedOut(null));
        dispatch(accountReceived(result.account));
      }
      return result;
    } finally {
      if (getState().session.account === null) await signOutOfFirebase(backend);
    }
  };
}
