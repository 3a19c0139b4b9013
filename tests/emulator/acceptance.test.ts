import { describeProgress } from '@/domain/battles/battleText';
import { buildBattleView } from '@/domain/battles/battleView';
import { describeRequestError } from '@/screens/account/requestText';
import { acceptBattle, shareInvite } from '@/stores/battles/battleActions';
import { pendingInviteDocument } from '@/stores/battles/battleDocuments';
import { receiveLink } from '@/stores/battles/pendingInvite';
import { readStoredDocument } from '@tests/support/headlessApp';

import { unwrapResult } from './support/clients';
import { requestBattle, startSignedInPhone, syncBattles } from './support/phones';

test('acceptance check 7: an accepted link is active for both users, starting tomorrow', async () => {
  const challenger = await startSignedInPhone('Robin');
  const friend = await startSignedInPhone('Sam');

  await shareInvite(challenger.context, unwrapResult(await requestBattle(challenger, 3)));
  await receiveLink(friend.context, challenger.services.shareSheet.sharedItems[0].content);
  const { battleId } = await readStoredDocument(friend, pendingInviteDocument);
  await acceptBattle(friend.context, battleId);

  for (const phone of [challenger, friend]) {
    const [battle] = await syncBattles(phone);
    const { now, formatter } = phone.context.environment.getState();
    const view = buildBattleView(battle, phone.uid, [], now);
    expect(battle).toMatchObject({ state: 'active', nights: 3, startDate: '2027-06-02' });
    expect(describeProgress(view, now, formatter)).toBe('Starts tomorrow');
  }
});

test('acceptance check 8: a free user with a pending battle is told that Premium is needed', async () => {
  const phone = await startSignedInPhone('Robin');
  unwrapResult(await requestBattle(phone));

  const { error } = await requestBattle(phone);

  expect(error).toBe('premiumRequired');
  expect(describeRequestError(error)).toMatch(/^You need Premium/);
});
