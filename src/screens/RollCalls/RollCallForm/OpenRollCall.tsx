import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StudentMark } from '../../../../domain/rollCalls/marks';
import type { RollCall } from '../../../../domain/rollCalls/rollCall';
import { findNamesakeIds } from '../../../../domain/rollCalls/rosterStudent';
import { AppText } from '../../../components/AppText';
import { ScreenFooter, ScreenScroll } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/ListStates';
import { ReportStudentButton } from '../../../components/ReportStudentButton';
import { CONTENT_COLUMN } from '../../../config/layout';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  markStudents,
  selectDraftMarks,
  selectQueuedSubmission,
} from '../../../store/slices/rollCallDraftsSlice';
import { MarkCounters } from './MarkCounters';
import { MarkRow } from './MarkRow';
import { SubmitControls } from './SubmitControls';

export function OpenRollCall({ rollCall }: { rollCall: RollCall }): ReactNode {
  const dispatch = useAppDispatch();
  const marks = useAppSelector((state) => selectDraftMarks(state, rollCall.id));
  const isQueued = useAppSelector(
    (state) => selectQueuedSubmission(state, rollCall)?.refusal === null,
  );
  const { roster } = rollCall;
  const isShortScreen = useIsShortScreen();
  const counters = <MarkCounters roster={roster} marks={marks} />;
  const namesakeIds = findNamesakeIds(roster);
  const markStudent = useCallback(
    (studentId: string, studentMark: StudentMark) =>
      void dispatch(markStudents(rollCall, { [studentId]: studentMark })),
    [dispatch, rollCall],
  );

  return (
    <>
      {!isShortScreen && <View style={[CONTENT_COLUMN, styles.counters]}>{counters}</View>}
      <ScreenScroll>
        {isShortScreen && counters}
        <AppText variant="caption" tone="secondary">
          Absent: not at school today. Missing: expected here, but not seen. Mark the exceptions
          first.
        </AppText>
        {roster.length === 0 && (
          <EmptyState icon="people-outline" title="This class has no students." />
        )}
        {roster.map((student) => (
          <MarkRow
            key={student.id}
            student={student}
            studentMark={marks[student.id]}
            hasNamesake={namesakeIds.has(student.id)}
            isReadOnly={isQueued}
            onMark={markStudent}
          />
        ))}
        <ReportStudentButton eventId={rollCall.event_id} />
      </ScreenScroll>
      <ScreenFooter>
        <SubmitControls rollCall={rollCall} marks={marks} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  counters: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: 4 },
});
