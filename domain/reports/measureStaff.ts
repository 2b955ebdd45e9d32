import type { Account } from '../accounts/account';
import type { HelpCall } from '../help/helpCall';
import type { EventDelivery, Receipt } from '../push/delivery';
import { buildAccountabilityRows } from '../status/accountability';
import type { StaffStatus } from '../status/staffStatus';
import type { EndedEvent, StaffResults } from './eventReport';
import { buildProgress, findCompletionTime } from './progress';

interface StaffRecords {
  enabledStaff: readonly Account[];
  statuses: readonly StaffStatus[];
  helpCalls: readonly HelpCall[];
  receipts: readonly Receipt[];
  delivery: EventDelivery | undefined;
}

/** The school's staff who are not alerted, because `event` goes only to the response team. */
function findUnalertedIds(
  event: EndedEvent,
  { enabledStaff, helpCalls }: StaffRecords,
): Set<string> {
  if (event.audience === 'school') return new Set();
  const callerIds = new Set([event.started_by, ...helpCalls.map((call) => call.caller_id)]);
  const unalertedStaff = enabledStaff.filter(
    ({ id, role, is_responder }) => role === 'staff' && !is_responder && !callerIds.has(id),
  );
  return new Set(unalertedStaff.map(({ id }) => id));
}

export function measureStaff(event: EndedEvent, records: StaffRecords): StaffResults {
  const { receipts, delivery } = records;
  const unalertedIds = findUnalertedIds(event, records);
  const enabledStaff = records.enabledStaff.filter(({ id }) => !unalertedIds.has(id));
  const statuses = records.statuses.filter(({ account_id }) => !unalertedIds.has(account_id));
  const rows = buildAccountabilityRows(enabledStaff, statuses);
  const seenIds = new Set([
    event.started_by,
    ...[...receipts, ...statuses].map((record) => record.account_id),
  ]);
  const reachedIds = new Set([...seenIds, ...(delivery?.sent_ids ?? [])]);
  const progress = buildProgress(
    statuses.map((status) => status.first_responded_at - event.activated_at),
  );
  return {
    staff: {
      total_count: rows.length,
      reached_count: rows.filter((row) => reachedIds.has(row.accountId)).length,
      seen_count: rows.filter((row) => seenIds.has(row.accountId)).length,
      responded_count: statuses.length,
      need_help_count: rows.filter((row) => row.state === 'need_help').length,
      first_response_ms: progress[0]?.elapsed_ms ?? null,
      all_accounted_ms: findCompletionTime(progress, rows.length),
    },
    staff_progress: progress,
  };
}
