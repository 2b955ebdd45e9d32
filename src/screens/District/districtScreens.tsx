import type { ReactNode } from 'react';
import { Stack } from '../navigation/stack';
import { AccountsScreen } from './Accounts/AccountsScreen';
import { ResponseTeamScreen } from './Accounts/ResponseTeamScreen';
import { ActionSettingsScreen } from './Actions/ActionSettingsScreen';
import { ClassesScreen } from './Rosters/ClassesScreen';
import { ClassScreen } from './Rosters/ClassScreen';
import { StudentsScreen } from './Rosters/StudentsScreen';
import { SchoolScreen } from './Schools/SchoolScreen';

export type DistrictRoutes = {
  /** `schoolId` is the initial value of the school filter. */
  Accounts: { schoolId: string } | undefined;
  School: { schoolId: string };
  ActionSettings: { schoolId: string };
  ResponseTeam: { schoolId: string };
  Classes: { schoolId: string };
  Class: { schoolId: string; classId: string };
  Students: { schoolId: string };
};

export const districtScreens: ReactNode = (
  <>
    <Stack.Screen name="Accounts" component={AccountsScreen} />
    <Stack.Screen name="School" component={SchoolScreen} />
    <Stack.Screen name="ActionSettings" component={ActionSettingsScreen} />
    <Stack.Screen name="ResponseTeam" component={ResponseTeamScreen} />
    <Stack.Screen name="Classes" component={ClassesScreen} />
    <Stack.Screen name="Class" component={ClassScreen} />
    <Stack.Screen name="Students" component={StudentsScreen} />
  </>
);
