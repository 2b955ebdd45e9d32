import { serverTimestamp } from 'firebase/firestore/lite';
import {
  eventDeliveriesCollection,
  receiptsCollection,
  type EventDelivery,
  type Receipt,
} from '../../domain/push/delivery';
import { getEventAccountId } from '../../domain/status/staffStatus';
import type { Unsubscribe } from '../services';
import type { Backend } from './backend';
import { buildQuery, listenToQuery, type Observer } from './documents';
import type { EventScope } from './eventScope';
import { writeOwnedDocument } from './ownedWrite';

export function writeReceipt(
  backend: Backend,
  receipt: Omit<Receipt, 'id' | 'seen_at'>,
  signal: AbortSignal,
): Promise<void> {
  const id = getEventAccountId(receipt.event_id, receipt.account_id);
  return writeOwnedDocument(
    backend,
    receiptsCollection,
    id,
    async (stored) => (stored ? null : { ...receipt, seen_at: serverTimestamp() }),
    signal,
  );
}

export function listenToReceipts(
  backend: Backend,
  scope: EventScope,
  observer: Observer<Receipt[]>,
): Unsubscribe {
  return listenToQuery(buildQuery(backend, receiptsCollection, scope), observer);
}

/** Delivers no row until the alarm has been sent, and then one. */
export function listenToDeliveries(
  backend: Backend,
  scope: EventScope,
  observer: Observer<EventDelivery[]>,
): Unsubscribe {
  return listenToQuery(buildQuery(backend, eventDeliveriesCollection, scope), observer);
}
