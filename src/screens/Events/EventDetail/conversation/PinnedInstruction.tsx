import type { ReactNode } from 'react';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { formatTime } from '../../../../../domain/time';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { useTimezone } from '../../../../hooks/useSchool';
import { useStaffName } from '../../../../hooks/useStaffEntry';
import { useTheme } from '../../../../hooks/useTheme';

export function PinnedInstruction({ event }: { event: SafetyEvent }): ReactNode {
  const theme = useTheme();
  const timezone = useTimezone(event.school_id);
  const name = useStaffName(event.pinned_by);
  if (event.pinned_text === null || event.pinned_at === null) return null;
  return (
    <Card role="status" aria-label="Pinned instruction" stripeColor={theme.gold}>
      <AppText variant="heading">{event.pinned_text}</AppText>
      <AppText variant="caption" tone="secondary">
        Pinned by {name} · {formatTime(event.pinned_at, timezone)}
      </AppText>
    </Card>
  );
}
