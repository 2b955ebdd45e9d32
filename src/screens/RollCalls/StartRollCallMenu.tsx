import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatEventTitle } from '../../../domain/events/event';
import { MenuGroup, MenuRow } from '../../components/MenuRow';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../store/hooks';
import { selectActiveEvents } from '../../store/slices/eventsSlice';

/** Lets a school administrator pick the active event to take roll in. */
export function StartRollCallMenu(): ReactNode {
  const navigation = useNavigation();
  const { role } = useAccount();
  const activeEvents = useAppSelector(selectActiveEvents);
  if (role !== 'school_admin' || activeEvents.length === 0) return null;
  return (
    <MenuGroup>
      {activeEvents.map((event) => (
        <MenuRow
          key={event.id}
          icon="clipboard"
          title="Start Roll Call"
          caption={formatEventTitle(event)}
          onPress={() => navigation.navigate('StartRollCall', { eventId: event.id })}
        />
      ))}
    </MenuGroup>
  );
}
