import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { formatEventTitle } from '../../../domain/events/event';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { useAppSelector } from '../../store/hooks';
import { selectActiveEvents } from '../../store/slices/eventsSlice';
import { ConfirmActionScreen } from '../Actions/ConfirmAction/ConfirmActionScreen';
import { CountdownScreen } from '../Actions/Countdown/CountdownScreen';
import { districtScreens } from '../District/districtScreens';
import { EventDetailScreen } from '../Events/EventDetail/EventDetailScreen';
import { importScreens } from '../Import/importScreens';
import { profileScreens } from '../Profile/profileScreens';
import { readinessScreens } from '../Readiness/readinessScreens';
import { reportScreens } from '../Reports/reportScreens';
import { rollCallScreens } from '../RollCalls/rollCallScreens';
import { HomeTabs } from './HomeTabs';
import { Stack } from './stack';
import { useEventReceipts } from './useEventReceipts';

const UNFINISHED_START_STATE = { routes: [{ name: 'Home' }, { name: 'Countdown' }] };

export function SignedInNavigator(): ReactNode {
  const theme = useTheme();
  const hasUnfinishedStart = useAppSelector((state) => state.start.pending !== null);
  const activeTitles = useAppSelector(selectActiveEvents).map(formatEventTitle).join(', ');
  useAnnouncement(activeTitles && `Active: ${activeTitles}`);
  useEventReceipts();

  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        dark: theme.isDark,
        colors: { ...DefaultTheme.colors, background: theme.page },
      }}
      initialState={hasUnfinishedStart ? UNFINISHED_START_STATE : undefined}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style="light" />
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="ConfirmAction" component={ConfirmActionScreen} />
        <Stack.Screen
          name="Countdown"
          component={CountdownScreen}
          options={{ gestureEnabled: false, animation: 'none' }}
        />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        {rollCallScreens}
        {reportScreens}
        {readinessScreens}
        {districtScreens}
        {importScreens}
        {profileScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
