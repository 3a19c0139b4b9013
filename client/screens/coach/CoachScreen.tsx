import type { ReactNode } from 'react';

import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { Screen } from '@/components/layout/Screen';
import { palette } from '@/constants/theme';
import { combineLoads } from '@/hooks/useDocuments';

import { CoachHeader } from './CoachHeader';
import { Conversation } from './Conversation';
import { useChatHistory } from './useChatHistory';
import { useCoachData } from './useCoachData';
import { useCoachStatus } from './useCoachStatus';
import { useSending } from './useSending';

export function CoachScreen(): ReactNode {
  const load = combineLoads(useCoachStatus(), combineLoads(useCoachData(), useChatHistory()));
  const sending = useSending();

  if (load.status !== 'ready') {
    const header = <CoachHeader status={null} canClear={false} />;
    return (
      <Screen header={header} glowColor={palette.coach} hasTabBar>
        <LoadPlaceholder load={load} />
      </Screen>
    );
  }

  const [status, [data, history]] = load.value;
  const canClear = history.exchanges.length > 0 && !sending.isPending;
  return (
    <Screen
      header={<CoachHeader status={status} canClear={canClear} />}
      glowColor={palette.coach}
      isScrollable={false}
    >
      <Conversation data={data} history={history} sending={sending} />
    </Screen>
  );
}
