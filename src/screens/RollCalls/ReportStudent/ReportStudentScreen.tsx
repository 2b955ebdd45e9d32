import { useState, type ReactNode } from 'react';
import { formatEventTitle, type SafetyEvent } from '../../../../domain/events/event';
import { FULL_NAME_LIMIT } from '../../../../domain/rollCalls/rollCallsCallable';
import { Button } from '../../../components/Button';
import { EventGate } from '../../../components/EventGate';
import { Screen, ScreenScroll } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { LocationChips } from '../../../components/LocationChips';
import { TextField } from '../../../components/TextField';
import { useAppDispatch } from '../../../store/hooks';
import { queueSighting } from '../../../store/slices/studentTallySlice';
import type { ScreenProps } from '../../navigation/routes';
import { ReportedStudents } from './ReportedStudents';
import { StudentMatches } from './StudentMatches';

function ReportStudent({ event }: { event: SafetyEvent }): ReactNode {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [location, setLocation] = useState<string | null>(null);
  const typedName = text.trim();

  function reportStudent(student_id: string | null, student_name: string): void {
    void dispatch(queueSighting(event, { student_id, student_name, location })).then(() =>
      setText(''),
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="A student is with me" subtitle={formatEventTitle(event)} />}
      eventId={event.id}
    >
      <ScreenScroll>
        <LocationChips label="Where you are" isSingleLine value={location} onChange={setLocation} />
        <TextField
          label="Student’s name"
          hint="For a student who is not on your roster. Searches are logged."
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={FULL_NAME_LIMIT}
          value={text}
          onChangeText={setText}
        />
        {typedName !== '' && (
          <>
            <StudentMatches eventId={event.id} searchText={typedName} onSelect={reportStudent} />
            <Button
              label="Send the name as typed"
              variant="outline"
              onPress={() => reportStudent(null, typedName)}
            />
          </>
        )}
        <ReportedStudents eventId={event.id} />
      </ScreenScroll>
    </Screen>
  );
}

export function ReportStudentScreen({ route }: ScreenProps<'ReportStudent'>): ReactNode {
  return (
    <EventGate
      eventId={route.params.eventId}
      renderScreen={(event) => <ReportStudent event={event} />}
    />
  );
}
