import type { UnknownAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit';
import { rollCallsCallable } from '../../../domain/rollCalls/rollCallsCallable';
import { getEventAccountId } from '../../../domain/status/staffStatus';
import { callFunction } from '../../api/callFunction';
import { writeMessage } from '../../api/messages';
import { writeReceipt } from '../../api/receipts';
import { writeStatus } from '../../api/statuses';
import { messagesCache, selectMessages } from '../slices/messagesSlice';
import { assignedRollCallsCache } from '../slices/rollCallsSlice';
import { ownStatusCache, selectStoredStatus } from '../slices/statusSlice';
import type { AppThunk } from '../types';
import type { OutboxItem, OutboxItemOf } from './outboxItem';

/** Resolves to an action that shows the stored document until its listener delivers it. */
type SendThunk = AppThunk<Promise<UnknownAction | null>>;

function sendStatus(item: OutboxItemOf<'status'>, signal: AbortSignal): SendThunk {
  return async (_dispatch, getState, { backend, getTime }) => {
    const eventId = item.scope.event_id;
    const write = { ...item.scope, ...item.fields, account_id: item.accountId, client_id: item.id };
    const revision = await writeStatus(backend, write, () => getTime() - item.queuedAt, signal);
    const known = selectStoredStatus(getState(), eventId);
    if (known && known.revision >= revision) return null;
    const now = getTime() + getState().connection.clockOffsetMs;
    return ownStatusCache.rowStored(eventId, {
      ...omit(write, ['seen_revision']),
      id: getEventAccountId(eventId, item.accountId),
      revision,
      first_responded_at: known?.first_responded_at ?? now,
      updated_at: now,
    });
  };
}

function sendMessage(item: OutboxItemOf<'message'>, signal: AbortSignal): SendThunk {
  return async (_dispatch, getState, { backend, getTime }) => {
    const eventId = item.scope.event_id;
    const message = {
      ...item.scope,
      ...item.fields,
      sender_id: item.accountId,
      client_id: item.id,
    };
    await writeMessage(backend, message, signal);
    if (selectMessages(getState(), eventId)?.some(({ id }) => id === item.id)) return null;
    const sent_at = getTime() + getState().connection.clockOffsetMs;
    return messagesCache.rowStored(eventId, { ...message, id: item.id, sent_at });
  };
}

/** Makes one attempt. It rejects unless the server has the item. */
export function sendItem(item: OutboxItem, signal: AbortSignal): SendThunk {
  return async (dispatch, _getState, { backend }) => {
    switch (item.kind) {
      case 'status':
        return dispatch(sendStatus(item, signal));
      case 'message':
        return dispatch(sendMessage(item, signal));
      case 'roll_call': {
        const request = { ...item.fields, submission_id: item.id };
        const rollCall = await callFunction(backend, rollCallsCallable, 'submit', request);
        return assignedRollCallsCache.rowStored('all', rollCall);
      }
      case 'sighting': {
        const request = { ...item.fields, sighting_id: item.id, event_id: item.scope.event_id };
        await callFunction(backend, rollCallsCallable, 'reportSighting', request);
        return null;
      }
      case 'receipt':
        await writeReceipt(backend, { ...item.scope, account_id: item.accountId }, signal);
        return null;
    }
  };
}
