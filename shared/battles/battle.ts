import { z } from 'zod';

export const BATTLE_LENGTHS = [1, 3, 7, 15, 30] as const;
export const INVITE_LIFETIME_HOURS = 72;

/** 128 bits in hexadecimal. */
export const battleIdSchema = z.string().regex(/^[0-9a-f]{32}$/);
export const battleLengthSchema = z.literal(BATTLE_LENGTHS);
export const battleScoreSchema = z.int().min(0).max(100);

/** As `Date.toISOString` writes it, so that string comparison orders instants chronologically. */
const instantSchema = z.iso.datetime({ precision: 3 });

const battleNightSchema = z.object({
  /** The wake date in the player's time zone. */
  date: z.iso.date(),
  /** 00:00 of `date`. An earlier score is refused. */
  opensAt: instantSchema,
  /** 12:00 of the day after `date`. From then on a score is refused. */
  locksAt: instantSchema,
});

const playerSchema = z.object({
  nickname: z.string(),
  timeZone: z.string(),
  /** One entry per night; empty until the battle is accepted. */
  schedule: z.array(battleNightSchema),
});

/** The document `battles/{id}`. */
export const battleSchema = z.object({
  id: battleIdSchema,
  state: z.enum(['pending', 'active', 'finished', 'declined', 'expired']),
  nights: battleLengthSchema,
  creatorUid: z.string(),
  opponentUid: z.string().nullable(),
  /** The creator, then the opponent. The security rules and the list query use this field. */
  participantUids: z.array(z.string()),
  /** Keyed by UID. */
  players: z.record(z.string(), playerSchema),
  /** Keyed by UID, then indexed like the player's `schedule`. A missing night is null. */
  scores: z.record(z.string(), z.array(battleScoreSchema.nullable())),
  /** The date of the opponent's first night. */
  startDate: z.iso.date().nullable(),
  /** The user who earns the reward, if any. */
  winnerUid: z.string().nullable(),
  /** The participant who withdrew or forfeited. */
  endedByUid: z.string().nullable(),
  createdAt: instantSchema,
  /** The expiry of a pending battle, the last lock of an active one, and otherwise null. */
  dueAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
});

export type Battle = z.infer<typeof battleSchema>;
export type BattleNight = z.infer<typeof battleNightSchema>;
export type Player = z.infer<typeof playerSchema>;

/** Open battles count toward the plan's limit. */
export function isBattleOpen(battle: Battle): boolean {
  return battle.state === 'pending' || battle.state === 'active';
}

/** The participant other than `uid`, or null before the battle is accepted. */
export function getRivalUid(battle: Battle, uid: string): string | null {
  return uid === battle.creatorUid ? battle.opponentUid : battle.creatorUid;
}
