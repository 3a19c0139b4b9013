import { z } from 'zod';

export const ringSkinIdSchema = z.enum([
  'dusk',
  'ember',
  'tide',
  'aurora',
  'pearls',
  'eclipse',
  'supernova',
]);
export const cardFrameIdSchema = z.enum([
  'starlight',
  'stitch',
  'moonPhases',
  'observatory',
  'deco',
  'prism',
  'crown',
]);

export type RingSkinId = z.infer<typeof ringSkinIdSchema>;
export type CardFrameId = z.infer<typeof cardFrameIdSchema>;

export type Collectible = { name: string; cost: number } & (
  { kind: 'ringSkin'; id: RingSkinId } | { kind: 'cardFrame'; id: CardFrameId }
);

/** An item that costs 0 is owned from the start. */
export const COLLECTIBLES: Collectible[] = [
  { kind: 'ringSkin', id: 'dusk', name: 'Dusk', cost: 0 },
  { kind: 'ringSkin', id: 'ember', name: 'Ember', cost: 30 },
  { kind: 'ringSkin', id: 'tide', name: 'Tide', cost: 60 },
  { kind: 'ringSkin', id: 'aurora', name: 'Aurora', cost: 90 },
  { kind: 'ringSkin', id: 'pearls', name: 'Pearls', cost: 130 },
  { kind: 'ringSkin', id: 'eclipse', name: 'Eclipse', cost: 180 },
  { kind: 'ringSkin', id: 'supernova', name: 'Supernova', cost: 300 },
  { kind: 'cardFrame', id: 'starlight', name: 'Starlight', cost: 0 },
  { kind: 'cardFrame', id: 'stitch', name: 'Stitch', cost: 40 },
  { kind: 'cardFrame', id: 'moonPhases', name: 'Moon phases', cost: 70 },
  { kind: 'cardFrame', id: 'observatory', name: 'Observatory', cost: 110 },
  { kind: 'cardFrame', id: 'deco', name: 'Deco', cost: 150 },
  { kind: 'cardFrame', id: 'prism', name: 'Prism', cost: 220 },
  { kind: 'cardFrame', id: 'crown', name: 'Crown', cost: 300 },
];
