import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ACTION_LABELS } from '../../../domain/actions/actionType';
import type { SafetyEvent } from '../../../domain/events/event';
import { formatEventDetails } from '../../../domain/events/eventDetails';
import { joinDetails } from '../../../domain/text';
import { formatDateTime } from '../../../domain/time';
import { Badge, DrillBadge } from '../../components/Badge';
import { RecordRow } from '../../components/RecordRow';
import { useSchool, useTimezone } from '../../hooks/useSchool';
import { useTheme } from '../../hooks/useTheme';
import { getStateLabel } from './stateLabel';

export function EventRow({ event }: { event: SafetyEvent }): ReactNode {
  const theme = useTheme();
  const navigation = useNavigation();
  const school = useSchool(event.school_id);
  const timezone = useTimezone(event.school_id);
  const startTime = formatDateTime(event.activated_at ?? event.created_at, timezone);
  return (
    <RecordRow
      title={ACTION_LABELS[event.type]}
      lines={[formatEventDetails(event.details), joinDetails(school?.name, startTime)]}
      stripeColor={theme.actionFills[event.type]}
      badges={
        <>
          {event.is_drill && <DrillBadge />}
          <Badge label={getStateLabel(event)} tone={event.state === 'active' ? 'danger' : 'text'} />
        </>
      }
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}
