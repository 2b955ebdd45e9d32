import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { formatCount } from '../../../../../domain/text';
import { Button } from '../../../../components/Button';
import { useAppSelector } from '../../../../store/hooks';
import { selectOpenCalls } from '../../../../store/slices/helpCallsSlice';

interface Props {
  event: SafetyEvent;
  onScrollToTop: () => void;
}

/** The way back to the status buttons and the calls for help, from far down a long list. */
export function StatusShortcut({ event, onScrollToTop }: Props): ReactNode {
  const callCount = useAppSelector((state) => selectOpenCalls(state, event)).length;
  if (event.state !== 'active') return null;
  return (
    <View style={styles.overlay}>
      <Button
        label={
          callCount > 0 ? `My status · ${formatCount(callCount, 'call')} for help` : 'My status'
        }
        icon="arrow-up"
        variant={callCount > 0 ? 'danger' : 'primary'}
        onPress={onScrollToTop}
        style={styles.pill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 6, alignSelf: 'center', maxWidth: '92%' },
  pill: { paddingHorizontal: 18, borderRadius: 24 },
});
