import { formatDistanceStrict } from 'date-fns';
import type { ReactNode } from 'react';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { Callout } from '../../../../components/Callout';
import { useDeviceTime } from '../../../../hooks/useClock';
import { useAppSelector } from '../../../../store/hooks';
import { selectIsOffline } from '../../../../store/slices/connectionSlice';

interface Props {
  event: SafetyEvent;
  cacheName: 'statuses' | 'eventRollCalls';
}

/** While offline, says how old the figures are. */
export function DataAge({ event, cacheName }: Props): ReactNode {
  const isOffline = useAppSelector(selectIsOffline);
  const syncedAt = useAppSelector((state) => state[cacheName].lists[event.id]?.syncedAt);
  const now = useDeviceTime(1_000);
  if (!isOffline || syncedAt === undefined) return null;
  return (
    <Callout
      tone="caution"
      title={`Not live. Last updated ${formatDistanceStrict(syncedAt, now)} ago.`}
    />
  );
}
