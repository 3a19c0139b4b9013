import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { describeRejection } from '@/domain/battles/battleText';
import type { BattleView } from '@/domain/battles/battleView';
import type { BattleSubscription } from '@/hooks/useBattles';
import { useFormatter } from '@/hooks/useEnvironment';

import { describeRequestError } from '../account/requestText';

/** Says why the battles on the screen may be out of date. */
export function SyncBanner({ status, retry }: BattleSubscription): ReactNode {
  if (status === 'connecting' || status === 'live') return null;
  if (status === 'offline') {
    return (
      <Banner tone="warning" icon="wifi-off" message="You’re offline. Scores may be out of date." />
    );
  }
  return (
    <Banner
      tone="error"
      title="Battles couldn’t be updated"
      message={describeRequestError(status)}
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}

export function RejectionBanners({ view }: { view: BattleView }): ReactNode {
  const formatter = useFormatter();
  return view.rejections.map((rejection) => (
    <Banner key={rejection.date} tone="warning" message={describeRejection(rejection, formatter)} />
  ));
}
