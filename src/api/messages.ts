import { limit, orderBy } from 'firebase/firestore';
import { serverTimestamp } from 'firebase/firestore/lite';
import { messagesCollection, type Message } from '../../domain/messages/message';
import type { Unsubscribe } from '../services';
import type { Backend } from './backend';
import { buildQuery, listenToQuery, type Observer } from './documents';
import type { EventScope } from './eventScope';
import { writeOwnedDocument } from './ownedWrite';

/** Succeeds without writing if the message is already stored, even after the event has ended. */
export function writeMessage(
  backend: Backend,
  message: Omit<Message, 'id' | 'sent_at'>,
  signal: AbortSignal,
): Promise<void> {
  return writeOwnedDocument(
    backend,
    messagesCollection,
    message.client_id,
    async (stored) => (stored ? null : { ...message, sent_at: serverTimestamp() }),
    signal,
  );
}

/** The newest `count` messages, newest first. */
export function listenToMessages(
  backend: Backend,
  { count, ...scope }: EventScope & { count: number },
  observer: Observer<Message[]>,
): Unsubscribe {
  const newestFirst = [orderBy('sent_at', 'desc'), limit(count)];
  return listenToQuery(buildQuery(backend, messagesCollection, scope, ...newestFirst), observer);
}
