import { useState, type ComponentProps, type ReactNode } from 'react';
import { ConfirmDialog } from '../ConfirmDialog';
import { Sheet } from '../Sheet';

interface Props extends ComponentProps<typeof Sheet> {
  hasUnsavedChanges: boolean;
}

/** A Sheet that asks before it closes with unsaved changes. */
export function GuardedSheet({ title, hasUnsavedChanges, onClose, children }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet title={title} onClose={hasUnsavedChanges ? () => setIsConfirming(true) : onClose}>
      {children}
      {isConfirming && (
        <ConfirmDialog
          icon="create-outline"
          title="Discard your changes?"
          message="What you entered has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}
