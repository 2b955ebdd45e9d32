import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { PushPayload } from '../../../domain/push/pushGateway';
import { listenToNotificationTaps } from '../../device/push/notificationTaps';
import { showPushedAlarms } from '../../store/alerts/showPushedAlarms';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reconnectToServer } from '../../store/slices/connectionSlice';
import type { EventSegment, ScreenProps } from './routes';

const SEGMENTS: Partial<Record<PushPayload['kind'], EventSegment>> = {
  need_help: 'accountability',
  now_safe: 'accountability',
  message: 'conversation',
};

/** Opens what a tapped push is about. A tap during a countdown takes effect when it closes. */
export function useNotificationTaps(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<ScreenProps<'Home'>['navigation']>();
  const isCountdownRunning = useAppSelector((state) => state.start.activity === 'starting');

  useEffect(() => {
    if (isCountdownRunning) return;
    return listenToNotificationTaps((payload) => {
      const { kind, eventId } = payload;
      dispatch(showPushedAlarms([payload]));
      dispatch(reconnectToServer());
      if (kind === 'roll_call') navigation.popTo('Home', { screen: 'RollCalls' });
      else if (eventId) navigation.navigate('EventDetail', { eventId, segment: SEGMENTS[kind] });
    });
  }, [dispatch, isCountdownRunning, navigation]);
}
