import type { ReactNode } from 'react';

export function NotificationWarning(): ReactNode {
  return null;
}
