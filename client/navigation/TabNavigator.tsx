import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useBattleSync } from '@/hooks/useBattleSync';
import { usePendingInvite } from '@/hooks/useInviteLinks';
import { useReminders } from '@/hooks/useReminders';
import { useRoutineDayStart } from '@/hooks/useRoutine';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';

import { BattlesScreen } from './battleScreens';
import { FloatingTabBar } from './FloatingTabBar';
import { InsightsScreen } from './insightScreens';
import { createLazyScreen, renderWithSuspense } from './lazyScreen';
import type { TabRoutes } from './routes';

const CoachScreen = createLazyScreen(() => import('@/screens/coach/CoachScreen'), 'CoachScreen');

const Tab = createBottomTabNavigator<TabRoutes>();

/** Mounted from the end of onboarding onwards, so it also hosts the effects that need a profile. */
export function TabNavigator(): ReactNode {
  useRoutineDayStart();
  useReminders();
  useBattleSync();
  usePendingInvite();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderWithSuspense}
      tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} />}
    >
      <Tab.Screen name="Today" component={DashboardScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} options={{ freezeOnBlur: true }} />
      <Tab.Screen name="Coach" component={CoachScreen} />
      <Tab.Screen name="Battles" component={BattlesScreen} />
    </Tab.Navigator>
  );
}
