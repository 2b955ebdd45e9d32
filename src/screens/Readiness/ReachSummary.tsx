import { formatDistance } from 'date-fns';
import type { ReactNode } from 'react';
import { isUnreachable } from '../../../domain/push/reachGap';
import type { ReadinessReport } from '../../../domain/push/readiness';
import { formatCount } from '../../../domain/text';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CounterRow } from '../../components/CounterRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useServerTime } from '../../hooks/useClock';

interface Props {
  report: ReadinessReport;
  isRefreshing: boolean;
}

export function ReachSummary({ report, isRefreshing }: Props): ReactNode {
  const { people, staff_count: staffCount } = report;
  const age = formatDistance(report.checked_at, useServerTime(15_000));
  const unreachableCount = people.filter(isUnreachable).length;
  const reachableCount = staffCount - unreachableCount;
  const total = formatCount(staffCount, 'person', 'people');
  return (
    <>
      <Card>
        <AppText variant="heading">
          {`An alarm would reach ${reachableCount.toLocaleString('en-US')} of ${total}`}
        </AppText>
        <ProgressBar value={reachableCount} max={staffCount} tone="safe" />
        <AppText variant="caption" tone="secondary">
          {isRefreshing ? 'Checking…' : `Checked ${age} ago`}
        </AppText>
      </Card>
      <CounterRow
        counters={[
          { label: 'Ready', count: staffCount - people.length, tone: 'safe' },
          { label: 'May be muted', count: people.length - unreachableCount, tone: 'caution' },
          { label: 'Missed', count: unreachableCount, tone: 'danger' },
        ]}
      />
    </>
  );
}
