import { delay } from 'es-toolkit';
import type { Account } from '../../../domain/accounts/account';
import { getRefusal } from '../../api/errors';
import { itemDiscarded, itemSent, refusalChanged } from '../slices/outboxSlice';
import type { AppThunk, Listener, RootState } from '../types';
import { listItemsToSend, type OutboxItem } from './outboxItem';
import { sendItem } from './sendItem';

const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 4_000;

/** The system does not report the end of every outage, and a status must not wait out a backoff. */
const MAX_STATUS_RETRY_DELAY_MS = 500;

function sendUntilSettled(item: OutboxItem, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (let delayMs = FIRST_RETRY_DELAY_MS; !signal.aborted; delayMs *= 2) {
      try {
        const showStoredDocument = await dispatch(sendItem(item, signal));
        if (signal.aborted) return;
        if (showStoredDocument) dispatch(showStoredDocument);
        dispatch(itemSent(item));
      } catch (error) {
        const refusal = signal.aborted ? undefined : getRefusal(error)?.user_message;
        const isUrgent = item.kind === 'status' && getState().connection.hasNetwork;
        const maxDelayMs = isUrgent ? MAX_STATUS_RETRY_DELAY_MS : MAX_RETRY_DELAY_MS;
        if (refusal === undefined) await delay(Math.min(delayMs, maxDelayMs));
        else if (item.kind === 'receipt') dispatch(itemDiscarded(item.id));
        else dispatch(refusalChanged({ id: item.id, refusal }));
      }
    }
  };
}

/** One sender for each item that is due. It is aborted when its item is settled or replaced. */
export function createOutboxSenders(
  account: Account,
  { outbox, connection }: RootState,
): Listener[] {
  return listItemsToSend(outbox.items, account.id).map((item) => ({
    key: `outbox/${item.id}/${connection.reconnectCount}`,
    start: (dispatch) => {
      const controller = new AbortController();
      void dispatch(sendUntilSettled(item, controller.signal));
      return () => controller.abort();
    },
  }));
}
