import type { ReactNode } from 'react';

export type ReadinessRoutes = { Readiness: undefined };

export const readinessScreens: ReactNode = null;
