import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CalendarDate } from '@/domain/time/calendarDate';

export type TabRoutes = {
  Today: undefined;
  Insights: undefined;
  Coach: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `date` defaults to the routine day. With `isEdit`, it names the night to edit. */
  NightWizard: { date?: CalendarDate; isEdit?: boolean } | undefined;
  MorningReview: { date: CalendarDate };
  History: undefined;
  Archetype: undefined;
  SleepAge: undefined;
  Patterns: undefined;
  HealthSignals: undefined;
  DataSource: undefined;
  Import: { origin: 'files' | 'healthStore' };
  Export: undefined;
  Backup: undefined;
  Restore: undefined;
  Readiness: undefined;
  Breathing: undefined;
  Stretch: undefined;
  Journal: undefined;
  Progress: undefined;
  Stardust: undefined;
  Paywall: undefined;
  AppSettings: undefined;
  Privacy: undefined;
  EditProfile: { section: 'about' | 'schedule' };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
