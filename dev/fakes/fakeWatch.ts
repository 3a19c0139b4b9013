import { toTimestamp } from '@/domain/time/timestamp';
import {
  CONTRACT_VERSION,
  parseCommand,
  phoneStateSchema,
  type PhoneState,
  type WatchActivity,
  type WatchCommand,
} from '@/domain/watch/contract';
import type { Clock } from '@/services/clock/clock';
import { isWatchAppInstalled, type WatchConnection } from '@/services/watch/watchConnection';

import type { DevSettingsStore } from './devSettings';

export interface FakeWatch extends WatchConnection {
  /** Every state that the phone has published, oldest first. */
  publishedStates: PhoneState[];
  /** The messages that the phone has not acknowledged. */
  queuedMessages: Set<string>;
  /** Queues the command that a watch would send now, and returns its text. */
  sendCommand: (activity: WatchActivity, overrides?: Record<string, unknown>) => string;
  sendMessage: (message: string) => void;
}

/** Follows the watch's side of the contract. Messages reach the phone only while `connected`. */
export function createFakeWatch(settings: DevSettingsStore, clock: Clock): FakeWatch {
  const publishedStates: PhoneState[] = [];
  const queuedMessages = new Set<string>();
  const listeners = new Set<() => void>();
  let commandCount = 0;

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  const getStatus: WatchConnection['getStatus'] = async () => {
    const { watchStatus } = settings.getState();
    if (watchStatus === 'failing') throw new Error('The watchStatus setting is "failing".');
    return watchStatus;
  };

  function sendMessage(message: string): void {
    queuedMessages.add(message);
    notifyListeners();
  }

  settings.subscribe((state, previousState) => {
    if (state.watchStatus !== previousState.watchStatus) notifyListeners();
  });

  return {
    publishedStates,
    queuedMessages,
    sendMessage,
    sendCommand(activity, overrides) {
      const now = clock.getCurrentTime();
      commandCount += 1;
      const command: WatchCommand = {
        version: CONTRACT_VERSION,
        id: `${now.getTime()}-${commandCount}`,
        profileId: publishedStates.at(-1)?.summary?.profileId ?? '',
        activity,
        occurredAt: toTimestamp(now),
      };
      const message = JSON.stringify({ ...command, ...overrides });
      sendMessage(message);
      return message;
    },
    getStatus,
    async publishState(message) {
      if (!isWatchAppInstalled(await getStatus())) throw new Error('No watch app is installed.');
      const state = phoneStateSchema.parse(JSON.parse(message));
      publishedStates.push(state);
      for (const queuedMessage of queuedMessages) {
        const parsed = parseCommand(queuedMessage);
        const isAcknowledged = 'id' in parsed && state.acknowledgedIds.includes(parsed.id);
        if (isAcknowledged || !state.summary) queuedMessages.delete(queuedMessage);
      }
    },
    listCommands: async () => ((await getStatus()) === 'connected' ? [...queuedMessages] : []),
    discardCommands: async () => queuedMessages.clear(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
