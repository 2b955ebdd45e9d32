import type { ReactNode } from 'react';

export function NotificationTestRow(): ReactNode {
  return null;
}
