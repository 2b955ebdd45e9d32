import { pick } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import {
  formatEventTitle,
  getAllowedOutcomes,
  OUTCOME_LABELS,
  type SafetyEvent,
} from '../../../../../domain/events/event';
import { eventsCallable } from '../../../../../domain/events/eventCallables';
import { describeEnding } from '../../../../../domain/notifications/wording';
import { ErrorCallout } from '../../../../components/Callout';
import { ConfirmDialog } from '../../../../components/ConfirmDialog';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { useCallable } from '../../../../hooks/useCallable';
import { useAppSelector } from '../../../../store/hooks';
import { selectActiveEvents } from '../../../../store/slices/eventsSlice';
import { OpenItems } from './OpenItems';

interface Props {
  event: SafetyEvent;
  onClose: () => void;
}

export function EndEventDialog({ event, onClose }: Props): ReactNode {
  const activeEvents = useAppSelector(selectActiveEvents);
  const outcomes = getAllowedOutcomes(event);
  const [outcome, setOutcome] = useState(event.mistake_flagged_at ? 'false_alarm' : outcomes[0]);
  const ending = useCallable(eventsCallable, 'end');
  const title = formatEventTitle(event);
  return (
    <ConfirmDialog
      icon="stop-circle-outline"
      title={`End the ${title}?`}
      message={`Staff will be told: “${title} ended. ${describeEnding({ ...event, outcome }, activeEvents)}”`}
      confirmLabel="End Event"
      isDestructive
      isLoading={ending.isPending}
      onConfirm={() => ending.mutate({ event_id: event.id, outcome }, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <OpenItems event={event} />
      <SegmentedControl
        label="Outcome"
        options={pick(OUTCOME_LABELS, outcomes)}
        value={outcome}
        onChange={setOutcome}
      />
      <ErrorCallout error={ending.error} />
    </ConfirmDialog>
  );
}
