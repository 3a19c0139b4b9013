import type { AppServices } from '@/services/appServices';

import type { EnvironmentStore } from './environment';
import type { Database } from './persistence/database';

/** The first argument of every action. */
export interface AppContext {
  services: AppServices;
  database: Database;
  environment: EnvironmentStore;
  /** Discards this context and every screen, and starts again from storage. */
  restartApp: () => void;
}
