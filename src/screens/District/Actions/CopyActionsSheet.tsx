import type { ReactNode } from 'react';
import { ACTION_LABELS, ACTION_TYPES } from '../../../../domain/actions/actionType';
import { copyActionsFormSchema } from '../../../../domain/district/forms';
import type { School } from '../../../../domain/schools/school';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormChips } from '../../../components/form/FormChips';
import { FormSheet } from '../../../components/form/FormSheet';
import { useServerForm } from '../../../components/form/useServerForm';
import { useDistrictMutation } from '../districtQueries';

interface Props {
  schoolId: string;
  otherSchools: School[];
  onCopied: (schoolCount: number) => void;
  onClose: () => void;
}

export function CopyActionsSheet({ schoolId, otherSchools, onCopied, onClose }: Props): ReactNode {
  const copy = useDistrictMutation('copyActions');
  const form = useServerForm({
    schema: copyActionsFormSchema,
    initialValues: { types: [...ACTION_TYPES], target_school_ids: [] },
    save: async (values) => {
      await copy.mutateAsync({ ...values, school_id: schoolId });
      onCopied(values.target_school_ids.length);
    },
    onSaved: onClose,
  });

  function selectAllSchools(): void {
    const schoolIds = otherSchools.map((school) => school.id);
    form.setValue('target_school_ids', schoolIds, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet title="Copy to other schools" submitLabel="Copy" form={form} onClose={onClose}>
      <AppText tone="secondary">
        This replaces the switch, procedure and drill roles of these actions at each school you
        choose.
      </AppText>
      <FormChips control={form.control} name="types" label="Actions" options={ACTION_LABELS} />
      <FormChips
        control={form.control}
        name="target_school_ids"
        label="Schools"
        options={Object.fromEntries(otherSchools.map(({ id, name }) => [id, name]))}
      />
      {otherSchools.length > 1 && (
        <Button label="Select all schools" variant="outline" onPress={selectAllSchools} />
      )}
    </FormSheet>
  );
}
