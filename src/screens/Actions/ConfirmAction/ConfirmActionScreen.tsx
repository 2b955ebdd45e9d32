import { useEffect, useState, type ReactNode } from 'react';
import { canRunDrill } from '../../../../domain/actions/actionSetting';
import { canRealert } from '../../../../domain/events/countdown';
import { alarmCallable } from '../../../../domain/events/eventCallables';
import { EMPTY_DETAILS } from '../../../../domain/events/eventDetails';
import { AlreadyActiveCallout } from '../../../components/AlreadyActiveCallout';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EventDetailsFields } from '../../../components/EventDetailsFields';
import { Screen, ScreenFooter, ScreenScroll } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ProcedureText } from '../../../components/ProcedureText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAccount } from '../../../hooks/useAccount';
import { useCallable } from '../../../hooks/useCallable';
import { useServerTime } from '../../../hooks/useClock';
import { useSchool } from '../../../hooks/useSchool';
import { useTheme } from '../../../hooks/useTheme';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectActiveRealEvent } from '../../../store/slices/eventsSlice';
import { selectActionSettings } from '../../../store/slices/schoolsSlice';
import { startAction } from '../../../store/start/startActions';
import type { ScreenProps } from '../../navigation/routes';
import { ActionHeadline } from '../ActionHeadline';
import { LockdownWarning } from '../LockdownWarning';
import { NoConnectionCallout } from '../NoConnectionCallout';

export function ConfirmActionScreen({
  route,
  navigation,
}: ScreenProps<'ConfirmAction'>): ReactNode {
  const { schoolId, type, changedFromId = null } = route.params;
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const account = useAccount();
  const school = useSchool(schoolId);
  const now = useServerTime();
  const settings = useAppSelector((state) => selectActionSettings(state, schoolId));
  const activeEvent = useAppSelector((state) => selectActiveRealEvent(state, schoolId, type));
  const lockdown = useAppSelector((state) => selectActiveRealEvent(state, schoolId, 'lockdown'));
  const hasNetwork = useAppSelector((state) => state.connection.hasNetwork);
  const [mode, setMode] = useState<'real' | 'drill'>('real');
  const [details, setDetails] = useState(EMPTY_DETAILS);

  const { mutate: warmAlarmFunction } = useCallable(alarmCallable, 'warm');
  useEffect(() => warmAlarmFunction({}), [warmAlarmFunction]);

  const setting = settings?.find((candidate) => candidate.type === type);
  const event = { type, is_drill: mode === 'drill' };
  const duplicatedEvent = event.is_drill ? undefined : activeEvent;
  const isRealert = duplicatedEvent !== undefined && canRealert(duplicatedEvent, now);
  const willSoundAlarm = !event.is_drill && (!duplicatedEvent || isRealert);

  function handleStart(): void {
    dispatch(
      startAction({
        ...event,
        school_id: schoolId,
        details,
        is_realert: isRealert,
        changed_from_id: changedFromId,
      }),
    );
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Countdown' }] });
  }

  return (
    <Screen header={<ScreenHeader title="Confirm Action" subtitle={school?.name} />}>
      <ScreenScroll>
        <ActionHeadline event={event} />
        {setting && canRunDrill(account.role, setting) && (
          <SegmentedControl
            label="Real or drill"
            options={{ real: 'Real', drill: 'Drill' }}
            value={mode}
            onChange={setMode}
          />
        )}
        {lockdown && willSoundAlarm && <LockdownWarning lockdown={lockdown} details={details} />}
        {duplicatedEvent && <AlreadyActiveCallout event={duplicatedEvent} />}
        <Card>
          <AppText variant="overline" tone="secondary">
            Procedure
          </AppText>
          <ProcedureText text={setting?.procedure_text ?? ''} />
        </Card>
        <EventDetailsFields type={type} details={details} onChange={setDetails} />
      </ScreenScroll>
      <ScreenFooter>
        {!hasNetwork && <NoConnectionCallout />}
        <Button
          label={isRealert ? 'Alert everyone again' : 'Start'}
          isLarge
          disabled={!hasNetwork}
          onPress={handleStart}
          style={{ backgroundColor: theme.actionFills[type], borderColor: theme.actionFills[type] }}
        />
        <AppText variant="caption" tone="secondary" isCentered>
          You will have 5 seconds to cancel.
        </AppText>
      </ScreenFooter>
    </Screen>
  );
}
