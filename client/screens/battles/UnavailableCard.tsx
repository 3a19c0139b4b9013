import type { ReactNode } from 'react';

import { DuskCard } from '@/components/feedback/DuskCard';

/** For a build without Firebase settings. */
export function UnavailableCard(): ReactNode {
  return (
    <DuskCard
      title="Battles aren’t available"
      message="This version of Duskwell has no online features. Your nights, routine and insights all work without them."
    />
  );
}
