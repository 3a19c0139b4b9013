import type { ShareSheet } from '@/services/sharing/shareSheet';

import type { AppContext } from '../appContext';

export function shareArchetypeCard(
  { services }: AppContext,
  card: Parameters<ShareSheet['shareView']>[0],
): Promise<void> {
  return services.shareSheet.shareView(card, 'duskwell-archetype.png');
}

export function shareDoctorSummary({ services }: AppContext, summary: string): Promise<void> {
  return services.shareSheet.shareText(summary);
}
