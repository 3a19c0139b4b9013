import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CalendarDate } from '@/domain/time/calendarDate';
import type { Battle } from '@shared/battles/battle';

export type TabRoutes = {
  Today: undefined;
  Insights: undefined;
  Coach: undefined;
  Battles: undefined;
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
  /** A rematch names the previous battle's length and rival. */
  NewBattle: { nights: Battle['nights']; rivalName: string | null } | undefined;
  Battle: { battleId: string };
  /** `battleId` is null for a malformed link. */
  BattleInvite: { battleId: string | null };
  SignIn: { mode: 'signUp' | 'signIn' };
  PasswordReset: { email: string };
  Nickname: undefined;
  DeleteData: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
