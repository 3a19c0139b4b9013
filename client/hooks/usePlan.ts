import { entitlementDocument, selectPlan } from '@/stores/premium/entitlement';
import type { Plan } from '@shared/plans';

import { useDocument } from './useDocuments';
import { useEnvironment } from './useEnvironment';

/** Returns to `free` by itself when the subscription ends. */
export function usePlan(): Plan {
  const entitlement = useDocument(entitlementDocument);
  return useEnvironment(({ now }) => selectPlan(entitlement, now));
}
