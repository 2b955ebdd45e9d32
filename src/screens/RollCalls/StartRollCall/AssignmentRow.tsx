import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SafetyEvent } from '../../../../domain/events/event';
import { joinDetails } from '../../../../domain/text';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { StaffPickerSheet } from '../../../components/StaffPickerSheet';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../hooks/useTheme';
import type { ClassAssignment, ClassEdit } from './useClassAssignments';

interface Props {
  event: SafetyEvent;
  assignment: ClassAssignment;
  onEdit: (classId: string, edit: ClassEdit) => void;
}

export function AssignmentRow({ event, assignment, onEdit }: Props): ReactNode {
  const { classGroup, assignee } = assignment;
  const theme = useTheme();
  const [isPicking, setIsPicking] = useState(false);
  const isChecked = assignment.isSelected && assignee !== undefined;
  return (
    <Card stripeColor={assignee ? theme.link : theme.caution} style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() =>
          assignee ? onEdit(classGroup.id, { isSelected: !isChecked }) : setIsPicking(true)
        }
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          tone={isChecked ? 'link' : 'secondary'}
          size={26}
        />
        <View style={styles.text}>
          <AppText variant="strong">{classGroup.name}</AppText>
          <AppText variant="caption" tone={assignee ? 'secondary' : 'caution'}>
            {joinDetails(assignee?.display_name ?? 'Nobody assigned', classGroup.room)}
          </AppText>
        </View>
      </Touchable>
      <Button
        label={assignee ? 'Change' : 'Assign'}
        accessibilityLabel={`${assignee ? 'Change' : 'Assign'} who takes ${classGroup.name}`}
        variant="outline"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <StaffPickerSheet
          event={event}
          className={classGroup.name}
          onSelect={(assigneeId) => onEdit(classGroup.id, { assigneeId, isSelected: true })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 8 },
  checkbox: { flexGrow: 1, flexBasis: '60%', flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
