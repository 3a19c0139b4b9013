import { z } from 'zod';

import { nicknameSchema } from '@shared/profile';

export const MIN_PASSWORD_LENGTH = 8;

// The messages are shown beside the form fields.
const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email address, such as sam@example.com.'));

export const passwordResetSchema = z.object({ email: emailSchema });

/** It has the fields of `signUpSchema`, so that one form can switch between the two. */
export const signInSchema = z.object({
  nickname: z.string(),
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export const signUpSchema = z.object({
  nickname: nicknameSchema,
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});
