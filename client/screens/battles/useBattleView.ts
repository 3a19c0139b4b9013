import { buildBattleView, type BattleView } from '@/domain/battles/battleView';
import { useAccount } from '@/hooks/useAccount';
import { useLoadedValue, useStoredBattles } from '@/hooks/useBattles';
import { mapLoad, type Load } from '@/hooks/useDocuments';
import { useEnvironment } from '@/hooks/useEnvironment';
import { scoreQueueDocument } from '@/stores/battles/battleDocuments';
import type { Battle } from '@shared/battles/battle';

/** The value is undefined when the signed-in user has no battle with `battleId`. */
export function useStoredBattle(battleId: string | null): Load<Battle | undefined> {
  return mapLoad(useStoredBattles('open', 'ended'), (battles) =>
    battles.find(({ id }) => id === battleId),
  );
}

/** `battle` must be one of the signed-in user's. */
export function useBattleView(battle: Battle): BattleView {
  const uid = useAccount()?.uid ?? '';
  const queue = useLoadedValue(scoreQueueDocument);
  const now = useEnvironment((environment) => environment.now);
  return buildBattleView(battle, uid, queue, now);
}
