import { eventsCollection, type Outcome, type SafetyEvent } from '../../../domain/events/event';
import type { CallerContext } from '../core/callable';
import type { Batch, Versioned } from '../core/database';
import { writePendingReport } from '../reports/pendingReport';

/** Returns the ended event. The caller frees or reassigns its lock in the same `batch`. */
export function writeEnding(
  { caller, getTime }: CallerContext,
  batch: Batch,
  active: Versioned<SafetyEvent>,
  outcome: Outcome,
): SafetyEvent {
  const changes = { state: 'ended', ended_at: getTime(), ended_by: caller.id, outcome } as const;
  const event = { ...active.data, ...changes };
  batch.update(eventsCollection, event.id, changes, active.unchanged);
  writePendingReport(batch, event);
  return event;
}
