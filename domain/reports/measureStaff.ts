import type { Account } from '../accounts/account';
import type { EventDelivery, Receipt } from '../push/delivery';
import { buildAccountabilityRows } from '../status/accountability';
import type { StaffStatus } from '../status/staffStatus';
import type { EndedEvent, StaffResults } from './eventReport';
import { buildProgress, findCompletionTime } from './progress';

interface StaffRecords {
  enabledStaff: readonly Account[];
  statuses: readonly StaffStatus[];
  receipts: readonly Receipt[];
  delivery: EventDelivery | undefined;
}

export function measureStaff(
  event: EndedEvent,
  { enabledStaff, statuses, receipts, delivery }: StaffRecords,
): StaffResults {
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
