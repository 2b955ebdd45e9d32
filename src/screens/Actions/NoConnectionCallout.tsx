import type { ReactNode } from 'react';
import { Callout } from '../../components/Callout';

export function NoConnectionCallout(): ReactNode {
  return (
    <Callout
      tone="danger"
      title="No connection. Use your building alarm and call emergency services."
    />
  );
}
