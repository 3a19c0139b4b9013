import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { playHaptic } from '@/components/controls/haptics';
import {
  findSequencePosition,
  type SequencePosition,
  type TimedStep,
} from '@/domain/routine/guidedSequence';

export interface GuidedTimer<Step> {
  status: 'ready' | 'running' | 'paused' | 'finished';
  /** Null once finished. */
  position: SequencePosition<Step> | null;
  start: () => void;
  pause: () => void;
}

/**
 * Counts through `steps`, with a haptic at each change. While it runs the screen stays awake.
 * It pauses when the app leaves the foreground, so only time spent on the screen counts.
 */
export function useGuidedTimer<Step extends TimedStep>(
  steps: Step[],
  onFinish: () => void,
): GuidedTimer<Step> {
  const [status, setStatus] = useState<GuidedTimer<Step>['status']>('ready');
  const [elapsedSec, setElapsedSec] = useState(0);
  const position = findSequencePosition(steps, elapsedSec);
  const isRunning = status === 'running' && position !== null;
  const stepIndex = position?.stepIndex;

  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(() => setElapsedSec((seconds) => seconds + 1), 1000);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') setStatus('paused');
    });
    // A refused wake lock only lets the screen dim.
    const wakeLock = activateKeepAwakeAsync().catch(() => undefined);
    return () => {
      clearInterval(interval);
      subscription.remove();
      wakeLock.then(() => deactivateKeepAwake()).catch(() => undefined);
    };
  }, [isRunning]);

  const finish = useEffectEvent(onFinish);
  useEffect(() => {
    if (stepIndex === undefined) finish();
    else if (stepIndex > 0) playHaptic('primaryAction');
  }, [stepIndex]);

  return {
    status: position ? status : 'finished',
    position,
    start: () => setStatus('running'),
    pause: () => setStatus('paused'),
  };
}
