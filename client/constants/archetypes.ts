import type { ArchetypeCode } from '@/domain/insights/archetype';

/** `sky` is the glow behind the constellation, and `line` draws it. */
export const ARCHETYPE_COLORS: Record<ArchetypeCode, { sky: string; line: string }> = {
  sleepChampion: { sky: '#5C3A0C', line: '#FCD34D' },
  nightOwl: { sky: '#44204F', line: '#FDE68A' },
  earlyBird: { sky: '#68280F', line: '#FDBA74' },
  deepDiver: { sky: '#0C3563', line: '#7DD3FC' },
  dreamWeaver: { sky: '#551A4E', line: '#F0ABFC' },
  powerNapper: { sky: '#2D2870', line: '#C4B5FD' },
  restlessWanderer: { sky: '#5A1A2B', line: '#FDA4AF' },
  rhythmKeeper: { sky: '#0B4440', line: '#5EEAD4' },
};
