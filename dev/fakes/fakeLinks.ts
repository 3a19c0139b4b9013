import type { Links } from '@/services/links/links';

export interface FakeLinks extends Links {
  /** While the app is not running, `url` becomes its launch link. */
  simulateOpen: (url: string) => void;
}

export function createFakeLinks(): FakeLinks {
  const listeners = new Set<(url: string) => void>();
  const launchUrls: string[] = [];
  return {
    subscribe(listener) {
      listeners.add(listener);
      launchUrls.splice(0).forEach((url) => listener(url));
      return () => listeners.delete(listener);
    },
    simulateOpen(url) {
      if (listeners.size === 0) launchUrls.push(url);
      listeners.forEach((listener) => listener(url));
    },
  };
}
