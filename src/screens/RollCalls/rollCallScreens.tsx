import type { ReactNode } from 'react';
import { Stack } from '../navigation/stack';
import { ReportStudentScreen } from './ReportStudent/ReportStudentScreen';
import { RollCallFormScreen } from './RollCallForm/RollCallFormScreen';
import { StartRollCallScreen } from './StartRollCall/StartRollCallScreen';

export type RollCallRoutes = {
  StartRollCall: { eventId: string };
  RollCallForm: { eventId: string; rollCallId: string };
  ReportStudent: { eventId: string };
};

export const rollCallScreens: ReactNode = (
  <>
    <Stack.Screen name="StartRollCall" component={StartRollCallScreen} />
    <Stack.Screen name="RollCallForm" component={RollCallFormScreen} />
    <Stack.Screen name="ReportStudent" component={ReportStudentScreen} />
  </>
);
