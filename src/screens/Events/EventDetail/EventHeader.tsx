import type { ReactNode } from 'react';
import { formatEventTitle, type SafetyEvent } from '../../../../domain/events/event';
import { AppText } from '../../../components/AppText';
import { ElapsedTime } from '../../../components/ElapsedTime';
import { HeaderPill, ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useSchool } from '../../../hooks/useSchool';
import { getStateLabel } from '../stateLabel';

export function EventHeader({ event }: { event: SafetyEvent }): ReactNode {
  return (
    <ScreenHeader
      title={formatEventTitle(event)}
      subtitle={useSchool(event.school_id)?.name}
      right={
        <HeaderPill>
          {event.state === 'active' ? (
            <ElapsedTime since={event.last_alarm_at ?? event.created_at} />
          ) : (
            <AppText variant="badge" tone="onFill">
              {getStateLabel(event)}
            </AppText>
          )}
        </HeaderPill>
      }
    />
  );
}
