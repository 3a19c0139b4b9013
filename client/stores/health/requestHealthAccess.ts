import type { HealthAccess } from '@/services/health/healthSource';

import type { AppContext } from '../appContext';

export function requestHealthAccess({ services }: AppContext): Promise<HealthAccess> {
  return services.healthSource.requestAccess();
}
