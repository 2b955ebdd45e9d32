import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OUTCOME_LABELS, type SafetyEvent } from '../../../../domain/events/event';
import { formatEventDetails } from '../../../../domain/events/eventDetails';
import { formatDateTime } from '../../../../domain/time';
import { AppText } from '../../../components/AppText';
import { Badge, DrillBadge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ProcedureText } from '../../../components/ProcedureText';
import { useTimezone } from '../../../hooks/useSchool';
import { useStaffName } from '../../../hooks/useStaffEntry';
import { useTheme } from '../../../hooks/useTheme';

interface AttributionProps {
  verb: string;
  accountId: string | null;
  time: number | null;
  schoolId: string;
}

function Attribution({ verb, accountId, time, schoolId }: AttributionProps): ReactNode {
  const name = useStaffName(accountId);
  const timezone = useTimezone(schoolId);
  if (time === null) return null;
  return (
    <AppText variant="caption" tone="secondary">
      {verb} by {name} · {formatDateTime(time, timezone)}
    </AppText>
  );
}

export function EventSummary({ event }: { event: SafetyEvent }): ReactNode {
  const theme = useTheme();
  const details = formatEventDetails(event.details);
  const schoolId = event.school_id;
  return (
    <Card stripeColor={theme.actionFills[event.type]} style={styles.card}>
      {details !== '' && <AppText variant="heading">{details}</AppText>}
      <View style={styles.heading}>
        <AppText variant="overline" tone="secondary" style={styles.label}>
          Procedure
        </AppText>
        {event.is_drill && <DrillBadge />}
        {event.outcome && <Badge label={OUTCOME_LABELS[event.outcome]} />}
      </View>
      <ProcedureText text={event.procedure_text} />
      <Attribution
        verb="Started"
        accountId={event.started_by}
        time={event.activated_at ?? event.created_at}
        schoolId={schoolId}
      />
      {event.alarm_count > 1 && (
        <Attribution
          verb="Alerted again"
          accountId={event.last_alarm_by}
          time={event.last_alarm_at}
          schoolId={schoolId}
        />
      )}
      <Attribution
        verb="Ended"
        accountId={event.ended_by}
        time={event.ended_at}
        schoolId={schoolId}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  label: { flexGrow: 1 },
});
