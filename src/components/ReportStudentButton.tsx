import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectActiveEvents } from '../store/slices/eventsSlice';
import { Button } from './Button';

/** Renders nothing once the event has ended. */
export function ReportStudentButton({ eventId }: { eventId: string }): ReactNode {
  const navigation = useNavigation();
  const isActive = useAppSelector(selectActiveEvents).some(({ id }) => id === eventId);
  if (!isActive) return null;
  return (
    <Button
      label="A student is with me"
      variant="outline"
      onPress={() => navigation.navigate('ReportStudent', { eventId })}
    />
  );
}
