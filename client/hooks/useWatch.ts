import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { showNotice } from '@/components/feedback/notices';
import { getWatchReport, type WatchReport } from '@/stores/watch/watchActions';
import { startWatchSync, type WatchSync } from '@/stores/watch/watchSync';

import { useAppContext } from './useAppContext';
import type { Load } from './useDocuments';
import { useForegroundEffect } from './useForegroundEffect';

/** Runs without a profile too, so that a watch never keeps the summary of deleted data. */
export function useWatchSync(): void {
  const context = useAppContext();
  const activeSync = useRef<WatchSync>(null);

  useEffect(() => {
    const sync = startWatchSync(context, () =>
      showNotice({
        message: 'An activity from your watch hasn’t saved yet.',
        action: { label: 'Try again', onPress: () => activeSync.current?.forceSync() },
      }),
    );
    activeSync.current = sync;
    return sync.stop;
  }, [context]);

  useForegroundEffect(() => activeSync.current?.forceSync());
}

export function useWatchReport(): Load<WatchReport> {
  const context = useAppContext();
  const [report, setReport] = useState<WatchReport | 'loading' | 'failed'>('loading');

  function refreshReport(): void {
    getWatchReport(context).then(setReport, () => setReport('failed'));
  }

  const onWatchChange = useEffectEvent(refreshReport);
  useEffect(() => context.services.watch.subscribe(() => onWatchChange()), [context]);
  useForegroundEffect(refreshReport);

  if (report === 'loading') return { status: 'loading' };
  if (report === 'failed') return { status: 'failed', retry: refreshReport };
  return { status: 'ready', value: report };
}
