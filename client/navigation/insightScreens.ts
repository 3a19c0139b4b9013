import { createLazyScreen } from './lazyScreen';

export const InsightsScreen = createLazyScreen(
  () => import('@/screens/insights/InsightsScreen'),
  'InsightsScreen',
);
export const ArchetypeScreen = createLazyScreen(
  () => import('@/screens/archetype/ArchetypeScreen'),
  'ArchetypeScreen',
);
export const SleepAgeScreen = createLazyScreen(
  () => import('@/screens/sleepAge/SleepAgeScreen'),
  'SleepAgeScreen',
);
export const PatternsScreen = createLazyScreen(
  () => import('@/screens/patterns/PatternsScreen'),
  'PatternsScreen',
);
export const HealthSignalsScreen = createLazyScreen(
  () => import('@/screens/signals/HealthSignalsScreen'),
  'HealthSignalsScreen',
);
