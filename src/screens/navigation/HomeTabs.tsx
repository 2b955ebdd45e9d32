import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../store/hooks';
import { selectOpenRollCalls } from '../../store/slices/rollCallsSlice';
import { ActionsScreen } from '../Actions/ActionsScreen';
import { DistrictScreen } from '../District/DistrictScreen';
import { EventsScreen } from '../Events/EventsScreen';
import { ProfileScreen } from '../Profile/ProfileScreen';
import { RollCallsScreen } from '../RollCalls/RollCallsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { useNotificationTaps } from './useNotificationTaps';

const Tab = createBottomTabNavigator<TabRoutes>();

export function HomeTabs(): ReactNode {
  const { role } = useAccount();
  const openRollCallCount = useAppSelector(selectOpenRollCalls).length;
  // Home is always mounted, and only once navigation is ready.
  useNotificationTaps();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Actions" component={ActionsScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen
        name="RollCalls"
        component={RollCallsScreen}
        options={{ tabBarBadge: openRollCallCount }}
      />
      {role === 'district_admin' && <Tab.Screen name="District" component={DistrictScreen} />}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
