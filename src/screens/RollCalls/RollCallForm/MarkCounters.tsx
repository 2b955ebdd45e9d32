import type { ReactNode } from 'react';
import { countMarks, MARK_LABELS, MARKS } from '../../../../domain/rollCalls/marks';
import type { RollCall } from '../../../../domain/rollCalls/rollCall';
import { CounterRow } from '../../../components/CounterRow';
import { MARK_TONES } from '../../../config/marks';

export function MarkCounters({ roster, marks }: Pick<RollCall, 'roster' | 'marks'>): ReactNode {
  const counters = MARKS.map((mark) => ({
    label: mark === 'with_other' ? 'Other' : MARK_LABELS[mark],
    tone: MARK_TONES[mark],
    count: countMarks(roster, marks, mark),
  }));
  return <CounterRow counters={counters} />;
}
