import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';

import { reconcileSession } from '@/stores/account/session';
import { storeBattleList } from '@/stores/battles/storeBattles';
import type { Battle, Player } from '@shared/battles/battle';
import { endBattle, settleBattle } from '@shared/battles/outcome';

import { startHeadlessApp } from './seedScenario';
import { applyForfeit, buildPendingBattle, startBattle } from '../../server/battles/transitions';
import type { FakeBackend } from '../fakes/fakeBackend';
import type { FakeServices } from '../fakes/fakeServices';

export const FAKE_PASSWORD = 'test-password';

const RIVAL_UID = 'rival';

/** A battle on the fake server, between the phone's user and a rival. */
export interface BattleScenario {
  nights: Battle['nights'];
  /** When the battle was created, and accepted if it is. */
  daysAgo?: number;
  /** `invite` is the rival's pending battle, and `waiting` the user's own. */
  stage?: 'invite' | 'waiting' | 'declined' | 'accepted' | 'rivalForfeited';
  rivalName?: string;
  ownScores?: (number | null)[];
  rivalScores?: (number | null)[];
}

/** Signs in to the fake server's account of `nickname`, which is created on first use. */
export async function signInFakeUser(backend: FakeBackend, nickname: string): Promise<string> {
  const credentials = { email: `${nickname.toLowerCase()}@duskwell.test`, password: FAKE_PASSWORD };
  backend.server.createAccount(credentials);
  const result = await backend.signIn(credentials);
  if ('error' in result) throw new Error(`Signing in as "${nickname}" failed: ${result.error}`);
  backend.server.nicknames.set(result.data.uid, nickname);
  return result.data.uid;
}

function buildBattle(services: FakeServices, uid: string, scenario: BattleScenario): Battle {
  const { nights, daysAgo = 0, stage = 'accepted', rivalName = 'Robin' } = scenario;
  const now = services.clock.getCurrentTime();
  const createdAt = subDays(now, daysAgo);
  const details = { id: services.createId().replaceAll('-', ''), nights };
  const buildPlayer = (nickname: string): Player => ({
    nickname,
    timeZone: services.getTimeZone(),
    schedule: [],
  });
  const rival = buildPlayer(rivalName);

  if (stage === 'invite') return buildPendingBattle(details, RIVAL_UID, rival, createdAt);
  const pendingBattle = buildPendingBattle(details, uid, buildPlayer('Sam'), createdAt);
  if (stage === 'waiting') return pendingBattle;
  if (stage === 'declined') return endBattle(pendingBattle, { state: 'declined' }, createdAt);

  const padScores = (scores: (number | null)[] = []): (number | null)[] =>
    Array.from({ length: nights }, (_, index) => scores[index] ?? null);
  const battle = {
    ...startBattle(pendingBattle, RIVAL_UID, rival, createdAt),
    scores: { [uid]: padScores(scenario.ownScores), [RIVAL_UID]: padScores(scenario.rivalScores) },
  };
  const forfeit = applyForfeit(battle, RIVAL_UID, addHours(now, -1));
  return stage === 'rivalForfeited' && 'data' in forfeit ? forfeit.data : battle;
}

/** Puts `scenario` on the fake server, settled as of the last moment that could have ended it. */
export function addFakeBattle(services: FakeServices, scenario: BattleScenario, uid = ''): string {
  const battle = buildBattle(services, uid, scenario);
  const settledAt = Math.min(
    services.clock.getCurrentTime().getTime(),
    Date.parse(battle.dueAt ?? battle.createdAt),
  );
  services.backend.server.battles.setState({
    [battle.id]: settleBattle(battle, new Date(settledAt)),
  });
  return battle.id;
}

/** Signs the stopped app in as Sam, with `scenarios` stored. Resolves to their battle IDs. */
export async function seedBattles(
  services: FakeServices,
  scenarios: BattleScenario[],
): Promise<string[]> {
  const uid = await signInFakeUser(services.backend, 'Sam');
  const battleIds = scenarios.map((scenario) => addFakeBattle(services, scenario, uid));
  const context = await startHeadlessApp(services);
  await reconcileSession(context);
  await storeBattleList(context, uid, services.backend.server.listBattles(uid));
  return battleIds;
}
