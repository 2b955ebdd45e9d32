import type { SightingRequest, SubmitRequest } from '../../../domain/rollCalls/rollCallsCallable';
import type { QueuedStatus } from '../../../domain/status/statusOrder';
import type { EventScope } from '../../api/eventScope';

export type OutboxWrite =
  | { kind: 'status'; fields: QueuedStatus }
  | { kind: 'message'; fields: { body: string } }
  | { kind: 'roll_call'; fields: Omit<SubmitRequest, 'submission_id'>; className: string }
  | { kind: 'sighting'; fields: Omit<SightingRequest, 'sighting_id' | 'event_id'> }
  | { kind: 'receipt' };

export type OutboxItem = OutboxWrite & {
  /** Sent with the write, so that the server stores it only once. */
  id: string;
  accountId: string;
  scope: EventScope;
  /** On the device clock. */
  queuedAt: number;
  /** Why the server refused it. A refused item stays, and is not sent again until retried. */
  refusal: string | null;
};

export type OutboxItemOf<Kind extends OutboxItem['kind']> = Extract<OutboxItem, { kind: Kind }>;

export function filterItems<Kind extends OutboxItem['kind']>(
  items: readonly OutboxItem[],
  kind: Kind,
  eventId: string,
): OutboxItemOf<Kind>[] {
  return items.filter(
    (item): item is OutboxItemOf<Kind> => item.kind === kind && item.scope.event_id === eventId,
  );
}

export function isCallForHelp(item: OutboxItem): item is OutboxItemOf<'status'> {
  return item.kind === 'status' && item.fields.status === 'need_help';
}

/** Only the newest status of an event, and the newest submission of a roll call, is kept. */
export function isReplacedBy(earlier: OutboxItem, later: OutboxItem): boolean {
  if (earlier.kind === 'status' && later.kind === 'status') {
    return earlier.scope.event_id === later.scope.event_id;
  }
  if (earlier.kind === 'roll_call' && later.kind === 'roll_call') {
    return earlier.fields.roll_call_id === later.fields.roll_call_id;
  }
  return false;
}

/** The items to have in flight. Messages go one at a time, after every status; the rest at once. */
export function listItemsToSend(items: readonly OutboxItem[], accountId: string): OutboxItem[] {
  const waiting = items.filter((item) => item.refusal === null && item.accountId === accountId);
  const hasStatus = waiting.some((item) => item.kind === 'status');
  const nextMessage = hasStatus ? undefined : waiting.find((item) => item.kind === 'message');
  return waiting.filter((item) => item.kind !== 'message' || item === nextMessage);
}
