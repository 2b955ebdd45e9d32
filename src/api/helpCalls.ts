import { or, query, where } from 'firebase/firestore';
import type { Account } from '../../domain/accounts/account';
import { helpCallsCollection, type HelpCall } from '../../domain/help/helpCall';
import type { Unsubscribe } from '../services';
import type { Backend } from './backend';
import { buildQuery, listenToQuery, type Observer } from './documents';
import type { EventScope } from './eventScope';

interface HelpCallsQuery {
  scope: EventScope;
  reader: Pick<Account, 'id' | 'role' | 'is_responder'>;
}

/** The calls of one event that the rules let `reader` see. */
export function listenToHelpCalls(
  backend: Backend,
  { scope, reader }: HelpCallsQuery,
  observer: Observer<HelpCall[]>,
): Unsubscribe {
  const allCalls = buildQuery(backend, helpCallsCollection, scope);
  if (reader.role !== 'staff') return listenToQuery(allCalls, observer);
  const alternatives = [where('caller_id', '==', reader.id)];
  if (reader.is_responder) alternatives.push(where('is_assistance', '==', true));
  return listenToQuery(query(allCalls, or(...alternatives)), observer);
}
