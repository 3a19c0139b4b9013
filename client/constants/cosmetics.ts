import type { CardFrameId, RingSkinId } from '@/domain/rewards/collectibles';
import type { ArcKind } from '@/domain/routine/activities';

import { arcColors, palette } from './theme';

export interface RingSkin {
  /** Each arc's gradient, from its start to its end. */
  gradients: Record<ArcKind, [string, string]>;
  /** `beads` and `ticks` draw an arc as separate marks. */
  pattern: 'solid' | 'beads' | 'ticks';
  /** As a fraction of the ring's diameter. */
  thickness: number;
  ornament: 'none' | 'glow' | 'orbit' | 'corona' | 'sparkles';
}

export const RING_SKINS: Record<RingSkinId, RingSkin> = {
  dusk: {
    gradients: {
      hygiene: [arcColors.hygiene, arcColors.hygiene],
      physical: [arcColors.physical, arcColors.physical],
      mental: [arcColors.mental, arcColors.mental],
    },
    pattern: 'solid',
    thickness: 0.085,
    ornament: 'none',
  },
  ember: {
    gradients: {
      hygiene: ['#FDBA74', '#F97316'],
      physical: ['#F87171', '#DC2626'],
      mental: ['#FCD34D', '#F59E0B'],
    },
    pattern: 'solid',
    thickness: 0.115,
    ornament: 'none',
  },
  tide: {
    gradients: {
      hygiene: ['#38BDF8', '#38BDF8'],
      physical: ['#2DD4BF', '#2DD4BF'],
      mental: ['#818CF8', '#818CF8'],
    },
    pattern: 'ticks',
    thickness: 0.1,
    ornament: 'none',
  },
  aurora: {
    gradients: {
      hygiene: ['#5EEAD4', '#60A5FA'],
      physical: ['#86EFAC', '#D9F99D'],
      mental: ['#F0ABFC', '#A78BFA'],
    },
    pattern: 'solid',
    thickness: 0.06,
    ornament: 'glow',
  },
  pearls: {
    gradients: {
      hygiene: ['#FDA4AF', '#FDA4AF'],
      physical: ['#FFF7ED', '#FFF7ED'],
      mental: ['#C4B5FD', '#C4B5FD'],
    },
    pattern: 'beads',
    thickness: 0.085,
    ornament: 'orbit',
  },
  eclipse: {
    gradients: {
      hygiene: ['#FAFAF9', '#FEF3C7'],
      physical: ['#A8A29E', '#E7E5E4'],
      mental: ['#FCD34D', '#FDE68A'],
    },
    pattern: 'solid',
    thickness: 0.03,
    ornament: 'corona',
  },
  supernova: {
    gradients: {
      hygiene: ['#FDE047', '#F43F5E'],
      physical: ['#F472B6', '#A855F7'],
      mental: ['#818CF8', '#22D3EE'],
    },
    pattern: 'solid',
    thickness: 0.075,
    ornament: 'sparkles',
  },
};

export const CARD_FRAME_COLORS: Record<CardFrameId, string> = {
  starlight: palette.stardust,
  stitch: '#FDA4AF',
  moonPhases: '#DDD6FE',
  observatory: '#5EEAD4',
  deco: '#FDBA74',
  prism: '#F0ABFC',
  crown: palette.stardust,
};

export const PRISM_COLORS = ['#F87171', '#FCD34D', '#4ADE80', '#38BDF8', '#C084FC'];
