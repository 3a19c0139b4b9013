import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { CelebrationSheet } from '@/components/rewards/CelebrationSheet';
import { activityKindSchema, type ActivityKind } from '@/domain/routine/activities';
import type { QuestKind } from '@/domain/routine/quests';
import type { RoutineDay } from '@/domain/routine/routineDay';

import { BedtimePlanSheet } from './BedtimePlanSheet';
import { CaffeineSheet } from './CaffeineSheet';
import { LightsOffSheet, ScreenOffSheet } from './HygieneSheets';

const ACTIVITY_SHEETS = {
  caffeine: CaffeineSheet,
  screenOff: ScreenOffSheet,
  lightsOff: LightsOffSheet,
  bedtimePlan: BedtimePlanSheet,
};

interface ActivityLauncher {
  openActivity: (kind: ActivityKind) => void;
  /** Opens the screen or sheet that advances the quest. */
  openQuest: (kind: QuestKind) => void;
  /** The open activity's sheet, or else a pending celebration. The screen must render it. */
  sheet: ReactNode;
}

export function useActivityLauncher(day: RoutineDay): ActivityLauncher {
  const navigation = useNavigation();
  const [sheetKind, setSheetKind] = useState<keyof typeof ACTIVITY_SHEETS | null>(null);

  function openActivity(kind: ActivityKind): void {
    if (kind === 'breathing') navigation.navigate('Breathing');
    else if (kind === 'stretch') navigation.navigate('Stretch');
    else if (kind === 'journal') navigation.navigate('Journal');
    else setSheetKind(kind);
  }

  function openQuest(kind: QuestKind): void {
    // A quest for a single activity has that activity's name.
    const activityKind = activityKindSchema.safeParse(kind).data;
    if (activityKind) openActivity(activityKind);
    else if (kind === 'logNight') navigation.navigate('NightWizard');
    else navigation.navigate('Readiness');
  }

  const OpenSheet = sheetKind && ACTIVITY_SHEETS[sheetKind];
  return {
    openActivity,
    openQuest,
    sheet: OpenSheet ? (
      <OpenSheet day={day} onClose={() => setSheetKind(null)} />
    ) : (
      <CelebrationSheet />
    ),
  };
}
