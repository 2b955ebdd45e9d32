import type { ReactNode } from 'react';
import { AppText } from '../AppText';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string | null }): ReactNode {
  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" tone="danger">
      {message}
    </AppText>
  );
}
