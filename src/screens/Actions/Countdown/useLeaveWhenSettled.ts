import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { dismissStart } from '../../../store/start/startActions';
import type { ScreenProps } from '../../navigation/routes';

/** Leaves the countdown once the server has answered, and by no other route but its buttons. */
export function useLeaveWhenSettled(navigation: ScreenProps<'Countdown'>['navigation']): void {
  const dispatch = useAppDispatch();
  const { pending, activity } = useAppSelector((state) => state.start);

  useEffect(() => {
    if (!pending?.result || pending.result.status === 'expired') return;
    const { status, event_id: eventId } = pending.result;
    dispatch(dismissStart());
    if (status === 'cancelled') {
      navigation.popToTop();
    } else if (status === 'already_active') {
      navigation.replace('EventDetail', { eventId, duplicateStart: pending.request.details });
    } else {
      navigation.replace('EventDetail', { eventId, wasCancelTooLate: activity === 'cancelling' });
    }
  }, [activity, dispatch, navigation, pending]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
      return () => subscription.remove();
    }, []),
  );
}
