import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual, pickBy } from 'es-toolkit';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { getErrorMessage, getRefusal } from '../../api/errors';

interface Options<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  initialValues: NoInfer<Values>;
  /** `changes` holds the entries of `values` that may differ from the stored ones. */
  save: (values: Values, changes: Partial<Values>) => Promise<unknown>;
  onSaved: () => void;
}

export interface ServerForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
}

/** A form that validates with `schema`, saves, and shows a refusal beside the field that it names. */
export function useServerForm<Values extends FieldValues>({
  schema,
  initialValues,
  save,
  onSaved,
}: Options<Values>): ServerForm<Values> {
  const [openingValues] = useState(initialValues);
  // A save that timed out may have been stored, so its fields count as changed from then on.
  const [sentFields, setSentFields] = useState<(keyof Values)[]>([]);
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const { isSubmitting } = form.formState;

  async function saveValues(values: Values): Promise<void> {
    const changes = pickBy(
      values,
      (value, name) => sentFields.includes(name) || !isEqual(value, openingValues[name]),
    );
    setSentFields(Object.keys(changes));
    try {
      await save(values, changes);
      onSaved();
    } catch (error) {
      const field = getRefusal(error)?.field;
      const name = field && field in values ? (field as FieldPath<Values>) : 'root';
      form.setError(name, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  function submit(): void {
    if (!isSubmitting) void form.handleSubmit(saveValues)();
  }

  return { ...form, submit };
}
