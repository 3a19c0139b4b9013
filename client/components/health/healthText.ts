import type { HealthAccessProblem, HealthSource } from '@/services/health/healthSource';

type StoreName = HealthSource['storeName'];

const MANUAL_FALLBACK = 'You’ll log nights by hand, and everything else works the same.';

/** Where the user checks what Duskwell may read. */
export const ACCESS_LOCATIONS: Record<StoreName, string> = {
  'Apple Health':
    'In the Health app, tap your picture, then Apps, then Duskwell, and turn on Sleep.',
  'Health Connect': 'Check that your wearable’s app is allowed to write Sleep to Health Connect.',
};

export function describeAccessProblem(
  problem: HealthAccessProblem,
  storeName: StoreName,
): { title: string; message: string } {
  switch (problem) {
    case 'denied':
      return { title: 'Health access is off', message: MANUAL_FALLBACK };
    case 'unavailable':
      return { title: 'No health data on this phone', message: MANUAL_FALLBACK };
    case 'updateRequired':
      return {
        title: `${storeName} needs an update`,
        message: 'Install or update it in the Play Store. Until then, log nights by hand.',
      };
  }
}
