import type { EventScope } from '../../api/eventScope';
import { itemQueued, storageSettled } from '../slices/outboxSlice';
import type { AppThunk, RootState } from '../types';
import type { OutboxWrite } from './outboxItem';

/** Waits for the disk. If it fails, the data stays in memory and the person is warned. */
export function saveSlice(sliceName: keyof RootState): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushSlice }) => {
    try {
      await flushSlice(sliceName);
      dispatch(storageSettled({ hasFailed: false }));
    } catch {
      dispatch(storageSettled({ hasFailed: true }));
    }
  };
}

/** Resolves once the item is on disk. */
export function queueWrite(scope: EventScope, write: OutboxWrite): AppThunk<Promise<void>> {
  return async (dispatch, getState, { createId, getTime }) => {
    const { account } = getState().session;
    if (!account) throw new Error('queueWrite requires a signed-in account.');
    const item = {
      id: createId(),
      accountId: account.id,
      scope,
      queuedAt: getTime(),
      refusal: null,
    };
    dispatch(itemQueued({ ...item, ...write }));
    await dispatch(saveSlice('outbox'));
  };
}
