import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { WarningStrip } from '../layout/WarningStrip';

export function StorageWarning(): ReactNode {
  const hasStorageFailed = useAppSelector((state) => state.outbox.hasStorageFailed);
  const text = 'This device cannot save. Keep the app open until everything is sent.';
  return hasStorageFailed && <WarningStrip icon="save" text={text} />;
}
