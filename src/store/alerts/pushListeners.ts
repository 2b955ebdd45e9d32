import { noop } from 'es-toolkit';
import type { Account } from '../../../domain/accounts/account';
import { soundAlert } from '../slices/alertsSlice';
import type { Listener, RootState } from '../types';

export function createPushListeners(account: Account, { connection }: RootState): Listener[] {
  return [
    {
      key: 'push',
      start: (dispatch, _getState, { push }) =>
        push.onReceive((payload) => dispatch(soundAlert(payload))),
    },
    {
      // Restarts on each reconnection, which refreshes the Device row and repeats a failed attempt.
      key: `pushRegistration/${connection.reconnectCount}`,
      start: (_dispatch, _getState, { push }) => {
        push.register(account.id).catch(console.warn);
        return noop;
      },
    },
  ];
}
