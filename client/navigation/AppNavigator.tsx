import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { EarningsToast } from '@/components/rewards/EarningsToast';
import { palette } from '@/constants/theme';
import { useDocument } from '@/hooks/useDocuments';
import { useEnvironmentSync } from '@/hooks/useEnvironmentSync';
import { useIncomingLinks } from '@/hooks/useInviteLinks';
import { useWatchSync } from '@/hooks/useWatch';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { SetupScreen } from '@/screens/onboarding/SetupScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { BreathingScreen } from '@/screens/routine/BreathingScreen';
import { JournalScreen } from '@/screens/routine/JournalScreen';
import { ReadinessScreen } from '@/screens/routine/ReadinessScreen';
import { StretchScreen } from '@/screens/routine/StretchScreen';
import { AppSettingsScreen } from '@/screens/settings/AppSettingsScreen';
import { EditProfileScreen } from '@/screens/settings/EditProfileScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { StardustScreen } from '@/screens/stardust/StardustScreen';
import { profileDocument } from '@/stores/profile/profile';

import {
  BattleInviteScreen,
  BattleScreen,
  DeleteDataScreen,
  NewBattleScreen,
  NicknameScreen,
  PasswordResetScreen,
  SignInScreen,
} from './battleScreens';
import {
  ArchetypeScreen,
  HealthSignalsScreen,
  PatternsScreen,
  SleepAgeScreen,
} from './insightScreens';
import { renderWithSuspense } from './lazyScreen';
import {
  BackupScreen,
  DataSourceScreen,
  ExportScreen,
  ImportScreen,
  MorningReviewScreen,
  NightWizardScreen,
  RestoreScreen,
} from './nightScreens';
import { PrivacyLinkHandler } from './PrivacyLinkHandler';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

type StackType = typeof Stack;

// Types the routes of every `useNavigation()` call.
declare module '@react-navigation/native' {
  interface RootNavigator extends StackType {}
}

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: palette.action, background: palette.background },
};

/** Not a native modal, which would cover notices on iOS. A swipe would fight the dial. */
const TASK_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

export function AppNavigator({ onReady }: { onReady: () => void }): ReactNode {
  const hasProfile = useDocument(profileDocument) !== null;
  useEnvironmentSync();
  useWatchSync();
  useIncomingLinks(hasProfile);

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenLayout={renderWithSuspense}
        screenOptions={{ headerShown: false }}
        layout={({ children, state }) => (
          <>
            {children}
            {hasProfile && <EarningsToast isOverTabs={state.index === 0} />}
          </>
        )}
      >
        {hasProfile ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Archetype" component={ArchetypeScreen} />
            <Stack.Screen name="SleepAge" component={SleepAgeScreen} />
            <Stack.Screen name="Patterns" component={PatternsScreen} />
            <Stack.Screen name="HealthSignals" component={HealthSignalsScreen} />
            <Stack.Screen name="DataSource" component={DataSourceScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Readiness" component={ReadinessScreen} />
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="Stardust" component={StardustScreen} />
            <Stack.Screen name="AppSettings" component={AppSettingsScreen} />
            <Stack.Screen name="Battle" component={BattleScreen} />
            <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
            <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
            <Stack.Group screenOptions={TASK_OPTIONS}>
              <Stack.Screen name="NightWizard" component={NightWizardScreen} />
              <Stack.Screen name="MorningReview" component={MorningReviewScreen} />
              <Stack.Screen name="Breathing" component={BreathingScreen} />
              <Stack.Screen name="Stretch" component={StretchScreen} />
              <Stack.Screen name="Journal" component={JournalScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
              <Stack.Screen name="EditProfile" component={EditProfileScreen} />
              <Stack.Screen name="NewBattle" component={NewBattleScreen} />
              <Stack.Screen name="BattleInvite" component={BattleInviteScreen} />
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="Nickname" component={NicknameScreen} />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen
              name="Setup"
              component={SetupScreen}
              options={{ gestureEnabled: false }}
            />
          </>
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
      <PrivacyLinkHandler />
    </NavigationContainer>
  );
}
