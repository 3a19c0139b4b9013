import { Mutex } from 'async-mutex';

import { isWatchAppInstalled } from '@/services/watch/watchConnection';

import type { AppContext } from '../appContext';
import { applyWatchCommands, publishWatchContent, readWatchContent } from './watchActions';

export interface WatchSync {
  /** Syncs, and publishes even an unchanged state, which makes the watch resend its queue. */
  forceSync: () => void;
  stop: () => void;
}

/**
 * Applies the watch's commands and publishes the summary whenever either may have changed.
 * `onSaveFailure` is called once for a series of failed writes, and again after `forceSync`.
 */
export function startWatchSync(context: AppContext, onSaveFailure: () => void): WatchSync {
  const { services, database, environment } = context;
  const mutex = new Mutex();
  let isSyncQueued = false;
  let hasWatchApp = false;
  let isFailureReported = false;
  let publishedContentJson: string | null = null;

  async function receiveCommands(): Promise<void> {
    const messages = await services.watch.listCommands();
    if (messages.length === 0) return;
    try {
      await applyWatchCommands(context, messages);
      isFailureReported = false;
    } catch {
      if (!isFailureReported) onSaveFailure();
      isFailureReported = true;
    }
  }

  async function publishChangedContent(): Promise<void> {
    const content = await readWatchContent(context);
    const contentJson = JSON.stringify(content);
    if (contentJson === publishedContentJson) return;
    await publishWatchContent(context, content);
    publishedContentJson = contentJson;
  }

  async function runSync(): Promise<void> {
    isSyncQueued = false;
    hasWatchApp = isWatchAppInstalled(await services.watch.getStatus());
    if (hasWatchApp) {
      await receiveCommands();
      await publishChangedContent();
    } else {
      publishedContentJson = null;
    }
  }

  function requestSync(): void {
    if (isSyncQueued) return;
    isSyncQueued = true;
    // The environment changes every minute, which retries a sync that failed.
    mutex.runExclusive(runSync).catch(() => undefined);
  }

  const unsubscribers = [
    services.watch.subscribe(requestSync),
    environment.subscribe(requestSync),
    database.cache.subscribe(() => hasWatchApp && requestSync()),
  ];

  return {
    forceSync() {
      publishedContentJson = null;
      isFailureReported = false;
      requestSync();
    },
    stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
