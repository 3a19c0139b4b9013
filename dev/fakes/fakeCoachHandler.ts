import { addDays } from 'date-fns/addDays';

import type { Clock } from '@/services/clock/clock';
import { getPlan, PLAN_LIMITS } from '@shared/plans';

import type { FakeHandlers } from './fakeBackend';
import type { FakeServer } from './fakeServer';
import { createSampleCoachText } from './sampleCoachText';

/** The in-memory `coachReply` of one phone: sample text, and the free weekly limit. */
export function createFakeCoachHandler(
  server: FakeServer,
  clock: Clock,
): NonNullable<FakeHandlers['coachReply']> {
  let renewalTimes: string[] = [];
  return ({ prompt }, caller) => {
    if (!caller) return { error: 'signInRequired' };
    const now = clock.getCurrentTime();
    const text = createSampleCoachText(prompt);
    if (getPlan(server.premiumUntilByUid.get(caller.uid) ?? null, now) === 'premium') {
      return { data: { text, renewalTimes: [] } };
    }
    renewalTimes = renewalTimes.filter((time) => new Date(time) > now);
    if (renewalTimes.length >= PLAN_LIMITS.free.cloudRepliesPerWeek) {
      return { data: { text: null, renewalTimes } };
    }
    renewalTimes = [...renewalTimes, addDays(now, 7).toISOString()];
    return { data: { text, renewalTimes } };
  };
}
