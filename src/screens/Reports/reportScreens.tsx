import type { ReactNode } from 'react';

export type ReportRoutes = { EventReport: { eventId: string }; DrillLog: undefined };

export const reportScreens: ReactNode = null;
