import { debounce, once } from 'es-toolkit';
import type { Account } from '../../../domain/accounts/account';
import { getAccessKey } from '../../../domain/accounts/permissions';
import { listenToAccount } from '../../api/accounts';
import { listenToAuthUser, listenToRevocation } from '../../api/session';
import { checkSession, serverReachabilityChanged } from '../slices/connectionSlice';
import { accessChanged, accountReceived, sessionExpired } from '../slices/sessionSlice';
import type { Listener } from '../types';
import { signOut } from './signOut';

/** Longer than a deliberate reconnection takes, so that one does not flash the offline banner. */
const UNREACHABLE_DELAY_MS = 4_000;

function createAccountListener(current: Account): Listener {
  return {
    key: 'account',
    start: (dispatch, _getState, { backend }) => {
      const revoke = once(() => void dispatch(signOut('revoked')));
      const reportUnreachable = debounce(
        () => dispatch(serverReachabilityChanged(false)),
        UNREACHABLE_DELAY_MS,
      );
      const stopRevocationListener = listenToRevocation(backend, revoke);
      const stopAccountListener = listenToAccount(backend, current.id, {
        onData: (account) => {
          reportUnreachable.cancel();
          dispatch(serverReachabilityChanged(true));
          if (!account?.enabled) return revoke();
          if (getAccessKey(account) !== getAccessKey(current)) dispatch(accessChanged());
          dispatch(accountReceived(account));
        },
        onDisconnect: reportUnreachable,
        // A rules refusal does not say why. The callable does.
        onError: () => void dispatch(checkSession()),
      });
      void dispatch(checkSession());
      return () => {
        reportUnreachable.cancel();
        stopRevocationListener();
        stopAccountListener();
      };
    },
  };
}

function createAuthUserListener(account: Account): Listener {
  return {
    key: 'authUser',
    start: (dispatch, _getState, { backend }) =>
      listenToAuthUser(backend, (uid) => {
        if (uid !== account.auth_user_id) dispatch(sessionExpired());
      }),
  };
}

export function createSessionListeners(account: Account): Listener[] {
  return [createAuthUserListener(account), createAccountListener(account)];
}
