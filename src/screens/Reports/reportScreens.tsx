import type { ReactNode } from 'react';
import { Stack } from '../navigation/stack';
import { DrillLogScreen } from './DrillLog/DrillLogScreen';
import { EventReportScreen } from './EventReport/EventReportScreen';

export type ReportRoutes = {
  EventReport: { eventId: string };
  /** Defaults to the current school year, and to every school that the account can see. */
  DrillLog: { schoolId?: string; schoolYear?: number } | undefined;
};

export const reportScreens: ReactNode = (
  <>
    <Stack.Screen name="EventReport" component={EventReportScreen} />
    <Stack.Screen name="DrillLog" component={DrillLogScreen} />
  </>
);
