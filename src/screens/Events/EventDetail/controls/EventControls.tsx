import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { AppText } from '../../../../components/AppText';
import { Button, ButtonRow } from '../../../../components/Button';
import { ReportStudentButton } from '../../../../components/ReportStudentButton';
import { useAccount } from '../../../../hooks/useAccount';
import { useAppSelector } from '../../../../store/hooks';
import { selectOpenRollCalls } from '../../../../store/slices/rollCallsSlice';
import { EndEventDialog } from './EndEventDialog';
import { LinkedEvents } from './LinkedEvents';
import { MoreSheet } from './MoreSheet';

function ActiveEventControls({ event }: { event: SafetyEvent }): ReactNode {
  const navigation = useNavigation();
  const { role } = useAccount();
  const [overlay, setOverlay] = useState<'more' | 'end' | null>(null);
  const eventId = event.id;
  return (
    <>
      <ButtonRow>
        <ReportStudentButton eventId={eventId} />
        <Button
          label="More"
          icon="ellipsis-horizontal"
          variant="outline"
          onPress={() => setOverlay('more')}
        />
      </ButtonRow>
      {role !== 'staff' && (
        <ButtonRow>
          <Button
            label="Start Roll Call"
            icon="clipboard"
            disabled={role !== 'school_admin'}
            onPress={() => navigation.navigate('StartRollCall', { eventId })}
          />
          <Button label="End Event" variant="dangerOutline" onPress={() => setOverlay('end')} />
        </ButtonRow>
      )}
      {role === 'district_admin' && (
        <AppText variant="caption" tone="secondary">
          Only this school’s own administrators can start a roll call.
        </AppText>
      )}
      {overlay === 'more' && <MoreSheet event={event} onClose={() => setOverlay(null)} />}
      {overlay === 'end' && <EndEventDialog event={event} onClose={() => setOverlay(null)} />}
    </>
  );
}

export function EventControls({ event }: { event: SafetyEvent }): ReactNode {
  const navigation = useNavigation();
  const { role } = useAccount();
  const eventId = event.id;
  const rollCalls = useAppSelector(selectOpenRollCalls).filter(
    ({ event_id }) => event_id === eventId,
  );
  return (
    <>
      {rollCalls.map(({ id, class_name }) => (
        <Button
          key={id}
          label={`Take roll: ${class_name}`}
          icon="clipboard"
          onPress={() => navigation.navigate('RollCallForm', { eventId, rollCallId: id })}
        />
      ))}
      {event.state === 'active' && <ActiveEventControls event={event} />}
      {event.state === 'ended' && role !== 'staff' && (
        <Button
          label="Event report"
          icon="document-text"
          onPress={() => navigation.navigate('EventReport', { eventId })}
        />
      )}
      <LinkedEvents event={event} />
    </>
  );
}
