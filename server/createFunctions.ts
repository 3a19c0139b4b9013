import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION, type CallableName } from '@shared/callables';

import { deleteAccount } from './accounts/deleteAccount';
import { syncEntitlement } from './accounts/syncEntitlement';
import { acceptBattle } from './battles/acceptBattle';
import { createBattle } from './battles/createBattle';
import { declineBattle } from './battles/declineBattle';
import { expireBattles } from './battles/expireBattles';
import { forfeitBattle } from './battles/forfeitBattle';
import { getBattleInvite } from './battles/getBattleInvite';
import { submitScore } from './battles/submitScore';
import { createCallable, createPublicCallable } from './callable';
import { coachReply } from './coach/coachReply';
import { createContext } from './context';
import { serveInvitePage } from './invitePage/serveInvitePage';
import type { ServerServices } from './services';

interface ServerFunctions extends Record<CallableName, HttpsFunction> {
  expireBattles: ScheduleFunction;
  serveInvitePage: HttpsFunction;
}

export function createFunctions(services: ServerServices): ServerFunctions {
  setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 10 });
  return {
    acceptBattle: createCallable(services, 'acceptBattle', acceptBattle),
    coachReply: createCallable(services, 'coachReply', coachReply, {
      secrets: services.coach.secrets,
    }),
    createBattle: createCallable(services, 'createBattle', createBattle),
    declineBattle: createCallable(services, 'declineBattle', declineBattle),
    deleteAccount: createCallable(services, 'deleteAccount', deleteAccount),
    forfeitBattle: createCallable(services, 'forfeitBattle', forfeitBattle),
    getBattleInvite: createPublicCallable(services, 'getBattleInvite', getBattleInvite),
    submitScore: createCallable(services, 'submitScore', submitScore),
    syncEntitlement: createCallable(services, 'syncEntitlement', syncEntitlement),
    expireBattles: onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 540 }, () =>
      expireBattles(createContext(services)),
    ),
    serveInvitePage: onRequest((request, response) =>
      serveInvitePage(createContext(services), request, response),
    ),
  };
}
