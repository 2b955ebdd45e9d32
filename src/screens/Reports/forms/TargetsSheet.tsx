import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { DrillLog } from '../../../../domain/reports/drillLog';
import {
  formatDrillKind,
  getDrillKindKey,
  MAX_DRILLS_PER_TARGET,
  type DrillTarget,
} from '../../../../domain/reports/drillTargets';
import { reportsCallable } from '../../../../domain/reports/reportsCallable';
import { formatSchoolYear } from '../../../../domain/reports/schoolYear';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/form/FieldError';
import { FormSheet } from '../../../components/form/FormSheet';
import { useServerForm } from '../../../components/form/useServerForm';
import { MenuGroup } from '../../../components/MenuRow';
import { StepButton } from '../StepButton';
import { useReportMutation } from '../useReports';
import { AddTargetSheet } from './AddTargetSheet';

interface TargetRowProps {
  target: DrillTarget;
  onChange: (target: DrillTarget) => void;
}

function TargetRow({ target, onChange }: TargetRowProps): ReactNode {
  const label = formatDrillKind(target);
  const { count } = target;
  return (
    <View style={styles.row}>
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      <StepButton
        icon={count === 1 ? 'trash-outline' : 'remove'}
        label={count === 1 ? `Remove ${label}` : `One fewer ${label}`}
        onPress={() => onChange({ ...target, count: count - 1 })}
      />
      <AppText aria-live="polite" variant="heading" isCentered style={styles.count}>
        {count}
      </AppText>
      <StepButton
        icon="add"
        label={`One more ${label}`}
        disabled={count === MAX_DRILLS_PER_TARGET}
        onPress={() => onChange({ ...target, count: count + 1 })}
      />
    </View>
  );
}

export function TargetsSheet({ log, onClose }: { log: DrillLog; onClose: () => void }): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const saveTargets = useReportMutation('saveTargets');
  const form = useServerForm({
    schema: reportsCallable.operations.saveTargets.request,
    initialValues: { school_year: log.school_year, targets: log.targets },
    save: (values) => saveTargets.mutateAsync(values),
    onSaved: onClose,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'targets' });

  /** Replaces the target of the same kind, or appends `target`. A count of 0 removes it. */
  function setTarget(target: DrillTarget): void {
    const targetsByKind = new Map(
      [...field.value, target].map((item) => [getDrillKindKey(item), item]),
    );
    field.onChange([...targetsByKind.values()].filter(({ count }) => count > 0));
  }

  return (
    <FormSheet
      title={`Targets for ${formatSchoolYear(log.school_year)}`}
      form={form}
      onClose={onClose}
    >
      <AppText tone="secondary">
        How many drills each school should hold. Later years keep these until you change them.
      </AppText>
      {field.value.length > 0 && (
        <MenuGroup>
          {field.value.map((target) => (
            <TargetRow key={getDrillKindKey(target)} target={target} onChange={setTarget} />
          ))}
        </MenuGroup>
      )}
      <FieldError message={fieldState.error?.message} />
      <Button label="Add a target" icon="add" variant="outline" onPress={() => setIsAdding(true)} />
      {isAdding && <AddTargetSheet onAdd={setTarget} onClose={() => setIsAdding(false)} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4 },
  label: { flex: 1 },
  count: { minWidth: 32 },
});
