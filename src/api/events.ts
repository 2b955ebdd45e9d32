import { limit, orderBy, Timestamp, where } from 'firebase/firestore';
import type { VisibleScope } from '../../domain/accounts/permissions';
import { eventsCollection, type SafetyEvent } from '../../domain/events/event';
import type { Unsubscribe } from '../services';
import type { Backend } from './backend';
import {
  buildQuery,
  getDocumentRef,
  listenToDocument,
  listenToQuery,
  type Observer,
} from './documents';

export const RECENT_EVENT_LIMIT = 200;

export interface RecentEventsQuery {
  filters: VisibleScope & Partial<Pick<SafetyEvent, 'started_by'>>;
  states: SafetyEvent['state'][];
  createdAfter: number;
}

export function listenToActiveEvents(
  backend: Backend,
  scope: VisibleScope,
  observer: Observer<SafetyEvent[]>,
): Unsubscribe {
  const activeEvents = buildQuery(backend, eventsCollection, { ...scope, state: 'active' });
  return listenToQuery(activeEvents, observer);
}

export function listenToRecentEvents(
  backend: Backend,
  { filters, states, createdAfter }: RecentEventsQuery,
  observer: Observer<SafetyEvent[]>,
): Unsubscribe {
  const recentEvents = buildQuery(
    backend,
    eventsCollection,
    filters,
    where('state', 'in', states),
    where('created_at', '>', Timestamp.fromMillis(createdAfter)),
    orderBy('created_at', 'desc'),
    limit(RECENT_EVENT_LIMIT),
  );
  return listenToQuery(recentEvents, observer);
}

export function listenToEvent(
  backend: Backend,
  eventId: string,
  observer: Observer<SafetyEvent | null>,
): Unsubscribe {
  return listenToDocument(getDocumentRef(backend, eventsCollection, eventId), observer);
}
