import { createLazyScreen } from './lazyScreen';

export const MorningReviewScreen = createLazyScreen(
  () => import('@/screens/review/MorningReviewScreen'),
  'MorningReviewScreen',
);
export const NightWizardScreen = createLazyScreen(
  () => import('@/screens/wizard/NightWizardScreen'),
  'NightWizardScreen',
);
export const DataSourceScreen = createLazyScreen(
  () => import('@/screens/dataSource/DataSourceScreen'),
  'DataSourceScreen',
);
export const ImportScreen = createLazyScreen(
  () => import('@/screens/import/ImportScreen'),
  'ImportScreen',
);
export const ExportScreen = createLazyScreen(
  () => import('@/screens/history/ExportScreen'),
  'ExportScreen',
);
export const BackupScreen = createLazyScreen(
  () => import('@/screens/backup/BackupScreen'),
  'BackupScreen',
);
export const RestoreScreen = createLazyScreen(
  () => import('@/screens/backup/RestoreScreen'),
  'RestoreScreen',
);
