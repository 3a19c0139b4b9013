import { z } from 'zod';

import { getLastNightDate } from '@/domain/nights/lastNight';
import { getRoutineDay, getTrailingRange, toCalendarDate } from '@/domain/time/calendarDate';
import { toTimestamp } from '@/domain/time/timestamp';
import { resolveCommandTime } from '@/domain/watch/commandTime';
import {
  CONTRACT_VERSION,
  parseCommand,
  type PhoneState,
  type PhoneStateContent,
  type WatchCommand,
} from '@/domain/watch/contract';
import { createWatchSummary } from '@/domain/watch/summary';
import { isWatchAppInstalled, type WatchStatus } from '@/services/watch/watchConnection';

import type { AppContext } from '../appContext';
import { nightCollection } from '../nights/nightDocuments';
import { readRange } from '../persistence/monthlyCollection';
import type { StoredDocument, Transaction } from '../persistence/storedDocument';
import { profileDocument } from '../profile/profile';
import { recordActivity } from '../routine/routineActions';
import { routineDayCollection } from '../routine/routineDocuments';

/** A watch sends at most three commands a day, so this covers twice a command's lifetime. */
const MAX_ACKNOWLEDGED_ID_COUNT = 180;

const CLEARED_CONTENT: PhoneStateContent = { summary: null, acknowledgedIds: [] };

/** The commands that were applied or refused, oldest first. */
const acknowledgedIdsDocument: StoredDocument<string[]> = {
  key: 'device/watchAcknowledgedIds',
  label: 'watch sync record',
  schema: z.array(z.string()),
  defaultValue: [],
};

export type WatchReport = WatchStatus | 'phoneAppOutdated';

export async function getWatchReport({ services }: AppContext): Promise<WatchReport> {
  const status = await services.watch.getStatus();
  if (!isWatchAppInstalled(status)) return status;
  const commands = (await services.watch.listCommands()).map(parseCommand);
  return commands.some((parsed) => parsed.status === 'newerVersion') ? 'phoneAppOutdated' : status;
}

/**
 * Stores each new command together with its acknowledgement. When the write fails, nothing is
 * acknowledged, so the watch keeps the commands. It also keeps those of a newer version.
 */
export function applyWatchCommands(
  { database, services }: AppContext,
  messages: string[],
): Promise<void> {
  const now = services.clock.getCurrentTime();
  const commands = messages.map(parseCommand).filter((parsed) => 'id' in parsed);
  const listedIds = commands.map(({ id }) => id);
  return database.runTransaction(async (transaction) => {
    for (const parsed of commands) {
      if ((await transaction.read(acknowledgedIdsDocument)).includes(parsed.id)) continue;
      if (parsed.status === 'valid') await recordCommand(transaction, parsed.command, now);
      await transaction.update(acknowledgedIdsDocument, (ids) =>
        trimIds([...ids, parsed.id], listedIds),
      );
    }
  });
}

/** Keeps the newest of `ids`, and any in `listedIds`, whose command would otherwise look new. */
function trimIds(ids: string[], listedIds: string[]): string[] {
  const excessCount = ids.length - MAX_ACKNOWLEDGED_ID_COUNT;
  return ids.filter((id, index) => index >= excessCount || listedIds.includes(id));
}

async function recordCommand(
  transaction: Transaction,
  command: WatchCommand,
  now: Date,
): Promise<void> {
  const profile = await transaction.read(profileDocument);
  const time = resolveCommandTime(command.occurredAt, now);
  if (time && profile?.id === command.profileId) {
    await recordActivity(transaction, { kind: command.activity }, time);
  }
}

export function readWatchContent(context: AppContext): Promise<PhoneStateContent> {
  const now = context.services.clock.getCurrentTime();
  const today = getRoutineDay(now);
  return context.database.runTransaction(async (transaction) => {
    const profile = await transaction.read(profileDocument);
    if (!profile) return CLEARED_CONTENT;

    const nightRange = { startDate: getLastNightDate(profile, now), endDate: toCalendarDate(now) };
    const summary = createWatchSummary({
      profileId: profile.id,
      today,
      days: await readRange(transaction, routineDayCollection, getTrailingRange(today, 2)),
      lastNight: (await readRange(transaction, nightCollection, nightRange)).at(-1),
      formatter: context.environment.getState().formatter,
    });
    return { summary, acknowledgedIds: await transaction.read(acknowledgedIdsDocument) };
  });
}

export function publishWatchContent(
  { services }: AppContext,
  content: PhoneStateContent,
): Promise<void> {
  const publishedAt = toTimestamp(services.clock.getCurrentTime());
  const state: PhoneState = { version: CONTRACT_VERSION, publishedAt, ...content };
  return services.watch.publishState(JSON.stringify(state));
}

/**
 * Removes the summary from the watch, and the watch's commands from the phone. It reads no storage,
 * so it can follow `eraseAll`. It never rejects: without a watch both calls fail, and the next
 * start-up without a profile publishes the cleared state again.
 */
export async function clearWatchSummary(context: AppContext): Promise<void> {
  await Promise.allSettled([
    publishWatchContent(context, CLEARED_CONTENT),
    context.services.watch.discardCommands(),
  ]);
}
