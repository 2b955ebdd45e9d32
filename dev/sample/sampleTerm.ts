import type { ActionType } from '../../domain/actions/actionType';
import type { DrillTarget } from '../../domain/reports/drillTargets';
import type { Review } from '../../domain/reports/eventReport';

export interface SampleEvent {
  type: ActionType;
  reason?: string;
  isReal?: boolean;
  /** When the last roll call arrives. */
  countSeconds: number;
  hasLateRollCall?: boolean;
  helpNote?: string;
  /** An event with notes is also signed off. */
  notes?: Partial<Review>;
}

export const SAMPLE_TARGETS: DrillTarget[] = [
  { type: 'evacuate', reason: 'Fire', count: 5 },
  { type: 'shelter', reason: 'Tornado', count: 2 },
  { type: 'lockdown', reason: null, count: 3 },
];

/** Oldest first. */
export const SAMPLE_TERM: SampleEvent[] = [
  {
    type: 'evacuate',
    reason: 'Fire',
    countSeconds: 412,
    hasLateRollCall: true,
    notes: {
      conditions: 'Dry and warm. Announced to staff the day before.',
      problems: 'The gate by the gym was chained, so two classes went the long way round.',
      follow_ups: 'Facilities will fit a push bar to the gym gate.',
    },
  },
  {
    type: 'lockdown',
    countSeconds: 236,
    helpNote: 'My door will not lock.',
    notes: {
      conditions: 'Unannounced, during second period.',
      problems: 'One classroom door did not lock from the inside.',
      follow_ups: 'The lock was replaced that afternoon. Check every door monthly.',
    },
  },
  { type: 'evacuate', reason: 'Fire', countSeconds: 331, notes: { conditions: 'Light rain.' } },
  { type: 'shelter', reason: 'Tornado', countSeconds: 287, notes: { conditions: 'During lunch.' } },
  {
    type: 'secure',
    isReal: true,
    countSeconds: 305,
    notes: { conditions: 'A loose dog on the field.' },
  },
  { type: 'lockdown', countSeconds: 188 },
  {
    type: 'evacuate',
    reason: 'Fire',
    countSeconds: 264,
    helpNote: 'A student on crutches needs a hand on the stairs.',
  },
];

export const SPARSE_SAMPLE_TERM: SampleEvent[] = [
  { type: 'evacuate', reason: 'Fire', countSeconds: 298, notes: { conditions: 'Clear and calm.' } },
  { type: 'lockdown', countSeconds: 251, notes: { conditions: 'During a passing period.' } },
  { type: 'evacuate', reason: 'Fire', countSeconds: 377, hasLateRollCall: true },
];
