import { z } from 'zod';

import type { StoredDocument } from '../persistence/storedDocument';

const accountSchema = z.object({
  uid: z.string(),
  email: z.string(),
  /** Null until the server has confirmed one. */
  nickname: z.string().nullable(),
});

export type Account = z.infer<typeof accountSchema>;

/** Who is signed in, known without loading Firebase. An anonymous user is not an account. */
export const accountDocument: StoredDocument<Account | null> = {
  key: 'device/account',
  label: 'account details',
  schema: accountSchema.nullable(),
  defaultValue: null,
};

const sentReceiptSchema = z.object({ uid: z.string(), receipt: z.string() });

/** The last receipt that the server answered, and the user who sent it. */
export const sentReceiptDocument: StoredDocument<z.infer<typeof sentReceiptSchema> | null> = {
  key: 'device/sentReceipt',
  label: 'subscription details',
  schema: sentReceiptSchema.nullable(),
  defaultValue: null,
};
