import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { countMarks, formatMarkCounts } from '../../../../../domain/rollCalls/marks';
import { formatClassDetails, type RollCall } from '../../../../../domain/rollCalls/rollCall';
import { rollCallsCallable } from '../../../../../domain/rollCalls/rollCallsCallable';
import { formatCount, joinDetails } from '../../../../../domain/text';
import { Badge } from '../../../../components/Badge';
import { Button } from '../../../../components/Button';
import { ErrorCallout } from '../../../../components/Callout';
import { RecordRow } from '../../../../components/RecordRow';
import { StaffPickerSheet } from '../../../../components/StaffPickerSheet';
import { useAccount } from '../../../../hooks/useAccount';
import { useCallable } from '../../../../hooks/useCallable';
import { useServices } from '../../../../hooks/useServices';
import { useStaffName } from '../../../../hooks/useStaffEntry';
import { useTheme } from '../../../../hooks/useTheme';

export function ClassRow({
  event,
  rollCall,
}: {
  event: SafetyEvent;
  rollCall: RollCall;
}): ReactNode {
  const theme = useTheme();
  const navigation = useNavigation();
  const { createId } = useServices();
  const canReassign = useAccount().role === 'school_admin';
  const assigneeName = useStaffName(rollCall.assigned_to);
  const reassigning = useCallable(rollCallsCallable, 'reassign');
  const [isPicking, setIsPicking] = useState(false);
  const { id, class_name, roster, marks } = rollCall;
  const assigneeLine = joinDetails(assigneeName, formatClassDetails(rollCall));

  if (rollCall.state === 'submitted') {
    return (
      <RecordRow
        title={class_name}
        lines={[assigneeLine, formatMarkCounts(roster, marks)]}
        stripeColor={countMarks(roster, marks, 'missing') > 0 ? theme.danger : theme.safe}
        badges={rollCall.is_late && <Badge label="Late" tone="caution" />}
        onPress={() => navigation.navigate('RollCallForm', { eventId: event.id, rollCallId: id })}
      />
    );
  }
  return (
    <RecordRow
      title={class_name}
      lines={[assigneeLine, formatCount(roster.length, 'student')]}
      stripeColor={theme.caution}
      action={
        canReassign && (
          <Button
            label="Reassign"
            variant="outline"
            isLoading={reassigning.isPending}
            onPress={() => setIsPicking(true)}
          />
        )
      }
    >
      <ErrorCallout error={reassigning.error} />
      {isPicking && (
        <StaffPickerSheet
          event={event}
          className={class_name}
          onSelect={(assigned_to) =>
            reassigning.mutate({ request_id: createId(), roll_call_id: id, assigned_to })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </RecordRow>
  );
}
