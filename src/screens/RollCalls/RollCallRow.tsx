import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ACTION_LABELS } from '../../../domain/actions/actionType';
import { formatMarkCounts } from '../../../domain/rollCalls/marks';
import type { RollCall } from '../../../domain/rollCalls/rollCall';
import { formatCount } from '../../../domain/text';
import { formatDateTime } from '../../../domain/time';
import { Badge, DrillBadge } from '../../components/Badge';
import { RecordRow } from '../../components/RecordRow';
import { useTimezone } from '../../hooks/useSchool';
import { useTheme } from '../../hooks/useTheme';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedSubmission } from '../../store/slices/rollCallDraftsSlice';
import { selectIsDraftOrphaned } from '../../store/slices/rollCallsSlice';

export function RollCallRow({ rollCall }: { rollCall: RollCall }): ReactNode {
  const theme = useTheme();
  const navigation = useNavigation();
  const timezone = useTimezone(rollCall.school_id);
  const submission = useAppSelector((state) => selectQueuedSubmission(state, rollCall));
  const isOrphaned = useAppSelector((state) => selectIsDraftOrphaned(state, rollCall.id));
  const { id, event_id, roster, marks } = rollCall;
  const isOpen = rollCall.state === 'open';
  return (
    <RecordRow
      title={rollCall.class_name}
      lines={[
        `${ACTION_LABELS[rollCall.type]} · ${formatDateTime(rollCall.created_at, timezone)}`,
        isOpen ? formatCount(roster.length, 'student') : formatMarkCounts(roster, marks),
      ]}
      stripeColor={isOpen ? theme.caution : theme.safe}
      badges={
        <>
          {rollCall.is_drill && <DrillBadge />}
          {(submission || isOrphaned) && <Badge label="Not sent" tone="danger" />}
          {rollCall.is_late && <Badge label="Late" tone="caution" />}
        </>
      }
      onPress={() => navigation.navigate('RollCallForm', { eventId: event_id, rollCallId: id })}
    />
  );
}
