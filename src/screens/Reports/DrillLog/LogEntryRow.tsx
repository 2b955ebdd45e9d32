import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OUTCOME_LABELS } from '../../../../domain/events/event';
import { isCountedDrill, type LogEntry } from '../../../../domain/reports/drillLog';
import { formatDrillKind } from '../../../../domain/reports/drillTargets';
import { isSignedOff } from '../../../../domain/reports/eventReport';
import { formatLocalDate, formatLocalTime } from '../../../../domain/reports/localTime';
import type { ManualDrill } from '../../../../domain/reports/manualDrill';
import { Badge } from '../../../components/Badge';
import { RecordRow } from '../../../components/RecordRow';
import { useTheme } from '../../../hooks/useTheme';
import { describeAccounting, describeParticipants, getRecordLabel } from './entryText';

interface Props {
  entry: LogEntry;
  onEditDrill: (drill: ManualDrill) => void;
}

export function LogEntryRow({ entry, onEditDrill }: Props): ReactNode {
  const theme = useTheme();
  const navigation = useNavigation();
  const rowProps = { title: formatDrillKind(entry), stripeColor: theme.actionFills[entry.type] };
  const startText = `${formatLocalDate(entry.local_date)}, ${formatLocalTime(entry.local_time)}`;

  if (entry.source === 'manual') {
    return (
      <RecordRow
        {...rowProps}
        lines={[startText, describeParticipants(entry)]}
        badges={<Badge label={getRecordLabel(entry)} />}
        onPress={() => onEditDrill(entry)}
      />
    );
  }
  const { report } = entry;
  const resultLines = isCountedDrill(entry)
    ? [describeParticipants(entry), describeAccounting(report)]
    : [`${report.is_drill ? 'Drill' : 'Real event'} · ${OUTCOME_LABELS[report.outcome]}`];
  return (
    <RecordRow
      {...rowProps}
      lines={[startText, ...resultLines]}
      badges={
        <Badge label={getRecordLabel(entry)} tone={isSignedOff(report) ? 'safe' : 'caution'} />
      }
      onPress={() => navigation.navigate('EventReport', { eventId: entry.id })}
    />
  );
}
