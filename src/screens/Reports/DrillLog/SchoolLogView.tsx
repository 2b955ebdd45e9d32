import type { ReactNode } from 'react';
import type { LogEntry, SchoolLog } from '../../../../domain/reports/drillLog';
import { measureYearProgress, type DrillTarget } from '../../../../domain/reports/drillTargets';
import { listDrillTrends } from '../../../../domain/reports/drillTrend';
import type { ManualDrill } from '../../../../domain/reports/manualDrill';
import { Card } from '../../../components/Card';
import { CounterRow } from '../../../components/CounterRow';
import { EmptyState } from '../../../components/ListStates';
import { PagedList } from '../../../components/PagedList';
import { SectionLabel } from '../../../components/SectionLabel';
import { LogEntryRow } from './LogEntryRow';
import { TargetBars } from './TargetBars';
import { TrendCard } from './TrendCard';

interface Props {
  schoolLog: SchoolLog;
  targets: DrillTarget[];
  onEditDrill: (drill: ManualDrill) => void;
}

export function SchoolLogView({ schoolLog, targets, onEditDrill }: Props): ReactNode {
  const { drills, uncounted } = schoolLog;
  const progress = measureYearProgress(targets, drills);
  const trends = listDrillTrends(drills);
  const dueTone = progress.dueCount === 0 ? 'safe' : 'caution';
  const renderEntry = (entry: LogEntry): ReactNode => (
    <LogEntryRow key={entry.id} entry={entry} onEditDrill={onEditDrill} />
  );
  return (
    <>
      {targets.length > 0 && (
        <>
          <CounterRow
            counters={[
              { label: 'Target', count: progress.requiredCount, tone: 'text' },
              { label: 'Held', count: drills.length, tone: 'link' },
              { label: 'Still due', count: progress.dueCount, tone: dueTone },
            ]}
          />
          <Card>
            <TargetBars targets={progress.targets} />
          </Card>
        </>
      )}
      {trends.length > 0 && <SectionLabel>Time to account for everyone</SectionLabel>}
      {trends.map((trend) => (
        <TrendCard key={trend.type} trend={trend} />
      ))}
      <SectionLabel>Drills</SectionLabel>
      {drills.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title="No drills in this school year."
          message="A drill appears here when it ends. You can also add one held without the app."
        />
      )}
      <PagedList items={[...drills].reverse()} renderItem={renderEntry} />
      {uncounted.length > 0 && <SectionLabel>Not counted as drills</SectionLabel>}
      <PagedList items={[...uncounted].reverse()} renderItem={renderEntry} />
    </>
  );
}
