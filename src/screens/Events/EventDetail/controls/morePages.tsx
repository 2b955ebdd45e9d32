import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { formatEventTitle, type SafetyEvent } from '../../../../../domain/events/event';
import { eventsCallable } from '../../../../../domain/events/eventCallables';
import { TEXT_LIMITS } from '../../../../../domain/fields';
import { getErrorMessage } from '../../../../api/errors';
import { ActionGrid } from '../../../../components/ActionGrid';
import { AppText } from '../../../../components/AppText';
import { Button, ButtonRow } from '../../../../components/Button';
import { ErrorCallout } from '../../../../components/Callout';
import { EventDetailsFields } from '../../../../components/EventDetailsFields';
import { TextField } from '../../../../components/TextField';
import { useCallable } from '../../../../hooks/useCallable';
import { useAppSelector } from '../../../../store/hooks';
import { selectActionSettings } from '../../../../store/slices/schoolsSlice';

export interface PageProps {
  event: SafetyEvent;
  onClose: () => void;
}

export function ChangeToPage({ event, onClose }: PageProps): ReactNode {
  const navigation = useNavigation();
  const settings = useAppSelector((state) => selectActionSettings(state, event.school_id)) ?? [];
  const types = settings
    .filter(({ enabled, type }) => enabled && type !== event.type)
    .map(({ type }) => type);
  if (types.length === 0) return <AppText>No other action is turned on for this school.</AppText>;
  return (
    <>
      <AppText tone="secondary">
        The {formatEventTitle(event)} stays active until an administrator ends it.
      </AppText>
      <ActionGrid
        types={types}
        onSelect={(type) => {
          onClose();
          navigation.navigate('ConfirmAction', {
            schoolId: event.school_id,
            type,
            changedFromId: event.id,
          });
        }}
      />
    </>
  );
}

export function DetailsPage({ event, onClose }: PageProps): ReactNode {
  const [details, setDetails] = useState(event.details);
  const saving = useCallable(eventsCallable, 'setDetails');
  return (
    <>
      <EventDetailsFields type={event.type} details={details} onChange={setDetails} />
      <ErrorCallout error={saving.error} />
      <Button
        label="Save details"
        isLoading={saving.isPending}
        onPress={() => saving.mutate({ event_id: event.id, details }, { onSuccess: onClose })}
      />
    </>
  );
}

export function PinPage({ event, onClose }: PageProps): ReactNode {
  const [text, setText] = useState(event.pinned_text ?? '');
  const pinning = useCallable(eventsCallable, 'pinInstruction');
  const savePin = (pinnedText: string | null): void =>
    pinning.mutate({ event_id: event.id, text: pinnedText }, { onSuccess: onClose });
  return (
    <>
      <TextField
        label="Instruction"
        multiline
        maxLength={TEXT_LIMITS.pinnedInstruction}
        hint={`Up to ${TEXT_LIMITS.pinnedInstruction} characters. Everyone in the event sees it.`}
        error={pinning.error && getErrorMessage(pinning.error)}
        value={text}
        onChangeText={setText}
      />
      <ButtonRow>
        {event.pinned_text !== null && (
          <Button
            label="Unpin"
            variant="dangerOutline"
            disabled={pinning.isPending}
            onPress={() => savePin(null)}
          />
        )}
        <Button label="Pin" isLoading={pinning.isPending} onPress={() => savePin(text)} />
      </ButtonRow>
    </>
  );
}

export function MistakePage({ event, onClose }: PageProps): ReactNode {
  const flagging = useCallable(eventsCallable, 'flagMistake');
  return (
    <>
      <AppText>
        This tells the administrators that you started the {formatEventTitle(event)} by mistake. It
        stays active until one of them ends it.
      </AppText>
      <ErrorCallout error={flagging.error} />
      <Button
        label="Tell the administrators"
        isLoading={flagging.isPending}
        onPress={() => flagging.mutate({ event_id: event.id }, { onSuccess: onClose })}
      />
    </>
  );
}
