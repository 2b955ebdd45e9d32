import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT_LIMITS } from '../../../../domain/fields';
import {
  lacksWithWhom,
  MARK_LABELS,
  MARKS,
  type StudentMark,
} from '../../../../domain/rollCalls/marks';
import {
  formatStudentDetails,
  type RosterStudent,
} from '../../../../domain/rollCalls/rosterStudent';
import { formatStudentName } from '../../../../domain/schools/roster';
import { AppText } from '../../../components/AppText';
import { RecordRow } from '../../../components/RecordRow';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { MARK_TONES } from '../../../config/marks';
import { getTint } from '../../../config/theme';
import { useTheme } from '../../../hooks/useTheme';

interface Props {
  student: RosterStudent;
  studentMark: StudentMark | undefined;
  hasNamesake: boolean;
  isReadOnly: boolean;
  onMark: (studentId: string, studentMark: StudentMark) => void;
}

export const MarkRow = memo(function MarkRow({
  student,
  studentMark,
  hasNamesake,
  isReadOnly,
  onMark,
}: Props): ReactNode {
  const theme = useTheme();
  const name = formatStudentName(student);
  const tone = studentMark && MARK_TONES[studentMark.mark];
  const color = tone ? theme[tone] : theme.border;
  return (
    <RecordRow
      title={name}
      lines={[hasNamesake && formatStudentDetails(student)]}
      stripeColor={color}
      badges={
        studentMark && (
          <AppText variant="badge" tone={tone}>
            {MARK_LABELS[studentMark.mark]}
          </AppText>
        )
      }
    >
      <View role="radiogroup" aria-label={`Mark for ${name}`} style={styles.options}>
        {MARKS.map((mark) => {
          const isSelected = mark === studentMark?.mark;
          return (
            <Touchable
              key={mark}
              role="radio"
              aria-label={MARK_LABELS[mark]}
              aria-checked={isSelected}
              disabled={isReadOnly}
              onPress={() =>
                onMark(student.id, { mark, with_whom: studentMark?.with_whom ?? null })
              }
              style={[
                styles.option,
                isSelected
                  ? { backgroundColor: getTint(color), borderColor: color }
                  : { borderColor: theme.border },
              ]}
            >
              <AppText
                variant="badge"
                tone={isSelected ? tone : 'text'}
                isCentered
                style={styles.label}
              >
                {mark === 'with_other' ? 'With Other\nStaff' : MARK_LABELS[mark]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {studentMark?.mark === 'with_other' && (
        <TextField
          label="With whom?"
          isLabelHidden
          autoCapitalize="words"
          maxLength={TEXT_LIMITS.withWhom}
          readOnly={isReadOnly}
          error={lacksWithWhom(studentMark) ? 'Enter the staff member’s name.' : null}
          value={studentMark.with_whom ?? ''}
          onChangeText={(with_whom) => onMark(student.id, { mark: 'with_other', with_whom })}
        />
      )}
    </RecordRow>
  );
});

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 5, marginVertical: 2 },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: '21%',
    paddingHorizontal: 2,
    borderRadius: 10,
    borderWidth: 2,
  },
  label: { fontSize: 13 },
});
