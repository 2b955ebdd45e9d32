import type { ReactNode } from 'react';
import { Stack } from '../navigation/stack';
import { ReadinessScreen } from './ReadinessScreen';

/** Without a `schoolId` it covers all that the account administers. */
export type ReadinessRoutes = { Readiness: { schoolId: string } | undefined };

export const readinessScreens: ReactNode = (
  <Stack.Screen name="Readiness" component={ReadinessScreen} />
);
