import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { TEXT_LIMITS } from '../../../../../domain/fields';
import { Button, ButtonRow } from '../../../../components/Button';
import { LocationChips } from '../../../../components/LocationChips';
import { TextField } from '../../../../components/TextField';
import { OwnHelpCall } from '../help/HelpCalls';
import { OwnStatus } from './OwnStatus';
import { useStatusForm } from './useStatusForm';

export const STATUS_BUTTON_HEIGHT = 92;

export function StatusPanel({ event }: { event: SafetyEvent }): ReactNode {
  const form = useStatusForm(event);
  if (event.state !== 'active') return <OwnStatus event={event} />;
  const isNoteFull = form.note.length >= TEXT_LIMITS.statusNote;
  return (
    <>
      <ButtonRow>
        <Button
          label="I'm Safe"
          icon="shield-checkmark"
          variant="safe"
          isLarge
          onPress={() => form.sendStatus('safe')}
          style={styles.button}
        />
        <Button
          label="I Need Help"
          icon="alert-circle"
          variant="danger"
          isLarge
          onPress={() => form.sendStatus('need_help')}
          style={styles.button}
        />
      </ButtonRow>
      <OwnStatus event={event} />
      <OwnHelpCall event={event} />
      <View style={styles.fields}>
        <TextField
          label="Note (optional)"
          isLabelHidden
          maxLength={TEXT_LIMITS.statusNote}
          hint={
            isNoteFull ? `A note can be up to ${TEXT_LIMITS.statusNote} characters.` : undefined
          }
          value={form.note}
          onChangeText={form.setNote}
          onSubmitEditing={form.sendEdits}
        />
        <LocationChips
          label="Where you are"
          isSingleLine
          value={form.location}
          onChange={form.setLocation}
        />
      </View>
      {form.hasUnsentEdits && <Button label="Send note" icon="send" onPress={form.sendEdits} />}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 4 },
  button: {
    flexDirection: 'column',
    gap: 2,
    minHeight: STATUS_BUTTON_HEIGHT,
    minWidth: 138,
    paddingHorizontal: 4,
  },
});
