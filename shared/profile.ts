import { z } from 'zod';

const MAX_NICKNAME_LENGTH = 24;

/** firestore.rules repeats these constraints. The messages are shown beside the form field. */
export const nicknameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a nickname.')
  .max(MAX_NICKNAME_LENGTH, `Use ${MAX_NICKNAME_LENGTH} characters or fewer.`)
  .regex(/^\P{Cc}*$/u, 'Keep your nickname on one line.');

/** The document `profiles/{uid}`, which is the only one that the app writes. */
export const profileSchema = z.strictObject({ nickname: nicknameSchema });
