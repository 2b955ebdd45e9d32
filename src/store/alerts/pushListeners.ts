import { noop, retry } from 'es-toolkit';
import type { Account } from '../../../domain/accounts/account';
import { soundAlert } from '../slices/alertsSlice';
import { reconnectToServer } from '../slices/connectionSlice';
import type { Listener, RootState } from '../types';
import { showPushedAlarms } from './showPushedAlarms';

const REGISTRATION_RETRY = { retries: 5, delay: (attempt: number) => 2_000 * 2 ** attempt };

export function createPushListeners(account: Account, { connection }: RootState): Listener[] {
  return [
    {
      key: 'push',
      start: (dispatch, _getState, { push }) =>
        push.onReceive((payload) => {
          // An alarm that the listeners have not delivered suggests that their connection is dead.
          if (dispatch(showPushedAlarms([payload]))) dispatch(reconnectToServer());
          dispatch(soundAlert(payload));
        }),
    },
    {
      // Restarts on each reconnection, which refreshes the Device row.
      key: `pushRegistration/${connection.reconnectCount}`,
      start: (_dispatch, getState, { push }) => {
        const controller = new AbortController();
        const { signal } = controller;
        retry(() => push.register(account.id), { ...REGISTRATION_RETRY, signal }).catch((error) => {
          if (!signal.aborted) console.warn('Push registration failed.', error);
        });
        return () => {
          controller.abort();
          // Undoes a registration that a reconnection started while sign-out was in progress.
          if (getState().session.account === null) push.unregister().catch(noop);
        };
      },
    },
  ];
}
