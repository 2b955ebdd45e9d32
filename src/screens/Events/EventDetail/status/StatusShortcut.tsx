import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { formatCount, joinDetails } from '../../../../../domain/text';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { useTheme } from '../../../../hooks/useTheme';
import { useAppSelector } from '../../../../store/hooks';
import { selectOpenCalls } from '../../../../store/slices/helpCallsSlice';
import { selectQueuedStatus } from '../../../../store/slices/statusSlice';

interface Props {
  event: SafetyEvent;
  onScrollToTop: () => void;
}

/** The way back to the status buttons and the calls for help, from far down a long list. */
export function StatusShortcut({ event, onScrollToTop }: Props): ReactNode {
  const theme = useTheme();
  const callCount = useAppSelector((state) => selectOpenCalls(state, event)).length;
  const queuedStatus = useAppSelector((state) => selectQueuedStatus(state, event.id));
  if (event.state !== 'active') return null;

  const tone = callCount > 0 || queuedStatus ? 'danger' : 'link';
  return (
    <Touchable
      onPress={onScrollToTop}
      style={[styles.bar, { backgroundColor: theme.page, borderColor: theme.border }]}
    >
      <Icon name="arrow-up" tone={tone} size={18} />
      <AppText variant="strong" tone={tone} maxFontSizeMultiplier={1.3}>
        {joinDetails(
          queuedStatus ? 'My status: not sent' : 'My status',
          callCount > 0 && `${formatCount(callCount, 'call')} for help`,
        )}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderBottomWidth: 1,
  },
});
