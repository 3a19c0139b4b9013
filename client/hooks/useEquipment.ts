import { equipmentDocument, type Equipment } from '@/stores/rewards/collectibles';

import { useDocument } from './useDocuments';

export function useEquipment(): Equipment {
  return useDocument(equipmentDocument);
}
