import { useState, type ReactNode } from 'react';
import { isAdministrator } from '../../../../domain/accounts/permissions';
import { AlreadyActiveCallout } from '../../../components/AlreadyActiveCallout';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Screen, ScreenFooter, ScreenScroll } from '../../../components/layout/Screen';
import { LoadingState } from '../../../components/ListStates';
import { useAccount } from '../../../hooks/useAccount';
import { useEvent } from '../../../hooks/useEvent';
import type { ScreenProps } from '../../navigation/routes';
import { EndEventDialog } from './controls/EndEventDialog';
import { EventHeader } from './EventHeader';
import { EventSummary } from './EventSummary';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactNode {
  const account = useAccount();
  const event = useEvent(route.params.eventId);
  const [isEnding, setIsEnding] = useState(false);
  if (!event) return <LoadingState />;
  return (
    <Screen header={<EventHeader event={event} />} eventId={event.id}>
      <ScreenScroll>
        {route.params.duplicateStart && <AlreadyActiveCallout event={event} />}
        <EventSummary event={event} />
        {event.state === 'active' && isAdministrator(account, event) && (
          <Button label="End Event" variant="dangerOutline" onPress={() => setIsEnding(true)} />
        )}
        {isEnding && <EndEventDialog event={event} onClose={() => setIsEnding(false)} />}
      </ScreenScroll>
      <ScreenFooter>
        <AppText variant="caption" tone="secondary" isCentered>
          In an emergency, call emergency services.
        </AppText>
      </ScreenFooter>
    </Screen>
  );
}
