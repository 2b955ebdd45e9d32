import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { MANUAL_DRILL_LABEL } from '../../../../domain/reports/drillLog';
import type { DrillTarget } from '../../../../domain/reports/drillTargets';
import { EMPTY_REVIEW } from '../../../../domain/reports/eventReport';
import { manualDrillFieldsSchema, type ManualDrill } from '../../../../domain/reports/manualDrill';
import { getSchoolYear } from '../../../../domain/reports/schoolYear';
import { FormSheet } from '../../../components/form/FormSheet';
import { useServerForm } from '../../../components/form/useServerForm';
import { useNewId } from '../../../hooks/useNewId';
import { useLocalDate } from '../useLocalDate';
import { useReportMutation } from '../useReports';
import { CountField } from './CountField';
import { DrillKindFields } from './DrillKindFields';
import { ManualDrillFooter } from './ManualDrillFooter';
import { NoteFields } from './NoteFields';
import { StartFields } from './StartFields';

const NEW_DRILL = {
  ...EMPTY_REVIEW,
  type: 'evacuate',
  local_time: '09:00',
  duration_minutes: NaN,
  staff_count: NaN,
  student_count: NaN,
} as const;

interface Props {
  schoolId: string;
  targets: DrillTarget[];
  /** The drill to edit; omitted to add one. */
  drill?: ManualDrill;
  onSaved: (schoolYear: number) => void;
  onClose: () => void;
}

export function ManualDrillSheet({ schoolId, targets, drill, onSaved, onClose }: Props): ReactNode {
  const newId = useNewId();
  const drillId = drill?.id ?? newId;
  const today = useLocalDate(schoolId);
  const saveDrill = useReportMutation('saveManualDrill');
  const form = useServerForm({
    schema: manualDrillFieldsSchema,
    initialValues: drill ?? { ...NEW_DRILL, local_date: today },
    async save(values) {
      await saveDrill.mutateAsync({ ...values, drill_id: drillId, school_id: schoolId });
      onSaved(getSchoolYear(values.local_date));
    },
    onSaved: onClose,
  });
  const footer = drill && <ManualDrillFooter drill={drill} onDeleted={onClose} />;
  return (
    <FormProvider {...form}>
      <FormSheet title={MANUAL_DRILL_LABEL} form={form} footer={footer} onClose={onClose}>
        <DrillKindFields targets={targets} />
        <StartFields />
        <CountField name="duration_minutes" label="Minutes it took" />
        <CountField name="staff_count" label="Staff taking part" />
        <CountField name="student_count" label="Students taking part" />
        <NoteFields />
      </FormSheet>
    </FormProvider>
  );
}
