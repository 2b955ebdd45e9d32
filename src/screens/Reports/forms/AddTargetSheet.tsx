import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { drillTargetSchema, type DrillTarget } from '../../../../domain/reports/drillTargets';
import { FormSheet } from '../../../components/form/FormSheet';
import { useServerForm } from '../../../components/form/useServerForm';
import { CountField } from './CountField';
import { DrillKindFields } from './DrillKindFields';

interface Props {
  onAdd: (target: DrillTarget) => void;
  onClose: () => void;
}

export function AddTargetSheet({ onAdd, onClose }: Props): ReactNode {
  const form = useServerForm({
    schema: drillTargetSchema,
    initialValues: { type: 'evacuate', reason: null, count: 1 },
    save: async (target) => onAdd(target),
    onSaved: onClose,
  });
  return (
    <FormProvider {...form}>
      <FormSheet title="Add a target" submitLabel="Add" form={form} onClose={onClose}>
        <DrillKindFields targets={[]} />
        <CountField name="count" label="Drills a year" />
      </FormSheet>
    </FormProvider>
  );
}
