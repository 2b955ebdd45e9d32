import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ROLE_LABELS } from '../../../../domain/accounts/account';
import type { ActionSetting } from '../../../../domain/actions/actionSetting';
import { ACTION_LABELS } from '../../../../domain/actions/actionType';
import { actionFormSchema } from '../../../../domain/district/forms';
import { TEXT_LIMITS } from '../../../../domain/fields';
import { formatCount } from '../../../../domain/text';
import { FormChips } from '../../../components/form/FormChips';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { useServerForm } from '../../../components/form/useServerForm';
import { useDistrictMutation } from '../districtQueries';

interface Props {
  setting: ActionSetting;
  onClose: () => void;
}

export function ProcedureSheet({ setting, onClose }: Props): ReactNode {
  const { school_id, type } = setting;
  const update = useDistrictMutation('updateAction');
  const form = useServerForm({
    schema: actionFormSchema,
    initialValues: setting,
    save: (_values, changes) => update.mutateAsync({ ...changes, school_id, type }),
    onSaved: onClose,
  });
  const textLength = useWatch({ control: form.control, name: 'procedure_text' }).length;

  return (
    <FormSheet title={`Edit ${ACTION_LABELS[type]}`} form={form} onClose={onClose}>
      {/* No maxLength: it would cut off the end of a pasted procedure without a message. */}
      <FormTextField
        control={form.control}
        name="procedure_text"
        label="Procedure"
        multiline
        hint={`${textLength.toLocaleString('en-US')} of ${formatCount(TEXT_LIMITS.procedure, 'character')}. Put the first step first.`}
        style={styles.procedure}
      />
      <FormChips
        control={form.control}
        name="drill_allowed_roles"
        label="Who may run it as a drill"
        options={ROLE_LABELS}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  procedure: { height: 200 },
});
