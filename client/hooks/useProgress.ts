import { useState } from 'react';

interface Progress {
  /** From 0 to 1. Null until the work reports. */
  fraction: number | null;
  report: (fraction: number) => void;
  reset: () => void;
}

/** Keeps whole percentages only, so that frequent reports cause at most 100 renders. */
export function useProgress(): Progress {
  const [fraction, setFraction] = useState<number | null>(null);
  return {
    fraction,
    report: (nextFraction) => setFraction(Math.floor(nextFraction * 100) / 100),
    reset: () => setFraction(null),
  };
}
