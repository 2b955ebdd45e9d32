import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { WarningStrip } from './WarningStrip';

export function OfflineBanner(): ReactNode {
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline && <WarningStrip icon="cloud-offline" text="Offline — actions may not send." />;
}
