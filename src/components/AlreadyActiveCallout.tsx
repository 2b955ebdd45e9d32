import { formatDistanceStrict } from 'date-fns';
import type { PropsWithChildren, ReactNode } from 'react';
import { formatAlreadyActive } from '../../domain/events/countdown';
import type { SafetyEvent } from '../../domain/events/event';
import { useServerTime } from '../hooks/useClock';
import { Callout } from './Callout';

export function AlreadyActiveCallout({
  event,
  children,
}: PropsWithChildren<{ event: SafetyEvent }>): ReactNode {
  const age = formatDistanceStrict(event.activated_at ?? event.created_at, useServerTime());
  return (
    <Callout
      tone="caution"
      title={formatAlreadyActive(event.type)}
      message={`It started ${age} ago.`}
    >
      {children}
    </Callout>
  );
}
