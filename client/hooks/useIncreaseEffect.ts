import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `effect` after each render in which `value` is higher than before. */
export function useIncreaseEffect(value: number, effect: () => void): void {
  const previousValue = useRef(value);
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    if (value > previousValue.current) runEffect();
    previousValue.current = value;
  }, [value]);
}
