import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { GuardedSheet } from './GuardedSheet';
import type { ServerForm } from './useServerForm';

interface Props<Values extends FieldValues> extends PropsWithChildren {
  title: string;
  form: ServerForm<Values>;
  submitLabel?: string;
  /** Secondary actions, shown under the submit button. */
  footer?: ReactNode;
  onClose: () => void;
}

export function FormSheet<Values extends FieldValues>({
  title,
  form,
  submitLabel = 'Save',
  footer,
  onClose,
  children,
}: Props<Values>): ReactNode {
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const errorMessage = errors.root?.message;
  return (
    <GuardedSheet title={title} hasUnsavedChanges={isDirty} onClose={onClose}>
      {children}
      {errorMessage !== undefined && <Callout tone="danger" title={errorMessage} />}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={form.submit} />
      {footer}
    </GuardedSheet>
  );
}
