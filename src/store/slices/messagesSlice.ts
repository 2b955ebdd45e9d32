import type { SafetyEvent } from '../../../domain/events/event';
import type { Message } from '../../../domain/messages/message';
import { getEventScope } from '../../api/eventScope';
import { listenToMessages } from '../../api/messages';
import { createListCache } from '../listCache';
import { queueWrite } from '../outbox/queueWrite';
import type { AppThunk, Listener, RootState } from '../types';

const PAGE_SIZE = 30;

export const messagesCache = createListCache('messages', listenToMessages);

/** Newest first; undefined until they have loaded. */
export function selectMessages(state: RootState, eventId: string): Message[] | undefined {
  return state.messages.lists[eventId]?.rows;
}

function selectMessageLimit(state: RootState, eventId: string): number {
  return PAGE_SIZE * (state.openEvents.byId[eventId]?.messagePageCount ?? 1);
}

export function selectMayHaveOlderMessages(state: RootState, eventId: string): boolean {
  return (selectMessages(state, eventId)?.length ?? 0) >= selectMessageLimit(state, eventId);
}

export function queueMessage(event: SafetyEvent, body: string): AppThunk<Promise<void>> {
  return queueWrite(getEventScope(event), { kind: 'message', fields: { body } });
}

export function createMessagesListener(state: RootState, event: SafetyEvent): Listener {
  const count = selectMessageLimit(state, event.id);
  return messagesCache.createListener(event.id, { ...getEventScope(event), count });
}
