import { clamp } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COUNTDOWN_MS } from '../../../../domain/events/countdown';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { EventBanner } from '../../../components/layout/EventBanner';
import { ScreenFooter, ScreenScroll } from '../../../components/layout/Screen';
import { useScreenAwake } from '../../../device/useScreenAwake';
import { useDeviceTime } from '../../../hooks/useClock';
import { useTheme } from '../../../hooks/useTheme';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectActiveRealEvent } from '../../../store/slices/eventsSlice';
import { runStart } from '../../../store/start/runStart';
import { cancelStart, startAction } from '../../../store/start/startActions';
import { getStartPhase } from '../../../store/start/startPhase';
import type { ScreenProps } from '../../navigation/routes';
import { ActionHeadline } from '../ActionHeadline';
import { LockdownWarning } from '../LockdownWarning';
import { NoConnectionCallout } from '../NoConnectionCallout';
import { CountdownDial } from './CountdownDial';
import { PhaseMessage } from './PhaseMessage';
import { useLeaveWhenSettled } from './useLeaveWhenSettled';

/** Cancel appears where Start was, so the second tap of a shaking hand must not count. */
const DOUBLE_TAP_GUARD_MS = 400;

export function CountdownScreen({ navigation }: ScreenProps<'Countdown'>): ReactNode {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const now = useDeviceTime(100);
  const { pending, activity, hasLastRequestFailed } = useAppSelector((state) => state.start);
  const hasNetwork = useAppSelector((state) => state.connection.hasNetwork);
  const lockdown = useAppSelector(
    (state) => pending && selectActiveRealEvent(state, pending.request.school_id, 'lockdown'),
  );
  useScreenAwake();
  useLeaveWhenSettled(navigation);
  if (!pending) return null;

  const { request, tappedAt } = pending;
  const isLinkDown = !hasNetwork || hasLastRequestFailed;
  const phase = getStartPhase(pending, activity, isLinkDown, now);
  const canResend = phase === 'interrupted' || phase === 'expired';
  const secondsLeft = Math.ceil(clamp(tappedAt + COUNTDOWN_MS - now, 0, COUNTDOWN_MS) / 1000);

  return (
    <View style={[styles.screen, { backgroundColor: theme.page, paddingTop: insets.top }]}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <ScreenScroll>
        {activity === 'stopped' && <EventBanner />}
        <ActionHeadline event={request} />
        {canResend && lockdown && !request.is_drill && request.type !== 'lockdown' && (
          <LockdownWarning lockdown={lockdown} details={request.details} />
        )}
        <View style={styles.status}>
          {(phase === 'counting' || phase === 'sending') && (
            <CountdownDial secondsLeft={secondsLeft} color={theme.actionFills[request.type]} />
          )}
          <PhaseMessage phase={phase} />
          {pending.refusal !== null && <Callout tone="danger" title={pending.refusal} />}
          {isLinkDown && <NoConnectionCallout />}
        </View>
      </ScreenScroll>
      <ScreenFooter>
        {canResend && (
          <Button
            label={phase === 'expired' ? 'Start again' : 'Send now'}
            variant="danger"
            isLarge
            disabled={!hasNetwork}
            onPress={() => dispatch(phase === 'expired' ? startAction(request) : runStart(pending))}
          />
        )}
        {phase === 'cancelling' ? (
          <Button label="Close" variant="outline" onPress={() => navigation.popToTop()} />
        ) : (
          <Button
            label="Cancel"
            isLarge
            disabled={phase === 'counting' && now - tappedAt < DOUBLE_TAP_GUARD_MS}
            onPress={() => {
              void dispatch(cancelStart(pending));
              if (!pending.mayBeActive) navigation.popToTop();
            }}
          />
        )}
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  status: { flexGrow: 1, justifyContent: 'center', gap: 16 },
});
