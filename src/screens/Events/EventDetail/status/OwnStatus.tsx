import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { RESPONSE_LABELS } from '../../../../../domain/status/accountability';
import { formatStatusTime } from '../../../../../domain/status/staffStatus';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { DeliveryState } from '../../../../components/outbox/DeliveryState';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useTimezone } from '../../../../hooks/useSchool';
import { useTheme } from '../../../../hooks/useTheme';
import { useAppSelector } from '../../../../store/hooks';
import { selectQueuedStatus, selectStoredStatus } from '../../../../store/slices/statusSlice';
import { RESPONSE_TONES } from '../responseTones';

/** The person's status, and whether the server has it. */
export function OwnStatus({ event }: { event: SafetyEvent }): ReactNode {
  const theme = useTheme();
  const timezone = useTimezone(event.school_id);
  const queued = useAppSelector((state) => selectQueuedStatus(state, event.id));
  const stored = useAppSelector((state) => selectStoredStatus(state, event.id));
  const status = queued?.fields.status ?? stored?.status;
  useAnnouncement(status ? `${RESPONSE_LABELS[status]}: ${queued ? 'not sent yet' : 'sent'}` : '');
  if (!status) return null;

  const tone = RESPONSE_TONES[status];
  return (
    <Card role="status" aria-label="Your status" stripeColor={theme[tone]} style={styles.card}>
      <View style={styles.line}>
        <AppText variant="strong" tone={tone}>
          Your status: {RESPONSE_LABELS[status]}
        </AppText>
        {stored && !queued && (
          <AppText variant="label" tone="secondary">
            Sent {formatStatusTime(stored, event, timezone)}
          </AppText>
        )}
      </View>
      {queued && <DeliveryState item={queued} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
