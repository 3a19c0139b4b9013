import type { HealthAccessProblem, HealthSource } from '@/services/health/healthSource';

const MANUAL_FALLBACK = 'You’ll log nights by hand, and everything else works the same.';

/** Where the user checks what Duskwell may read. */
export const ACCESS_LOCATIONS: Record<HealthSource['storeName'], string> = {
  'Apple Health':
    'In the Health app, tap your picture, then Apps, then Duskwell, and turn on Sleep.',
  'Health Connect': 'Check that your wearable’s app is allowed to write Sleep to Health Connect.',
};

export const ACCESS_PROBLEMS: Record<HealthAccessProblem, { title: string; message: string }> = {
  denied: { title: 'Health access is off', message: MANUAL_FALLBACK },
  unavailable: { title: 'No health data on this phone', message: MANUAL_FALLBACK },
  updateRequired: {
    title: 'Health Connect needs an update',
    message: 'Install or update it in the Play Store. Until then, log nights by hand.',
  },
};
