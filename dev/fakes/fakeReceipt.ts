import { z } from 'zod';

const fakeReceiptSchema = z.object({
  transactionId: z.string(),
  premiumUntil: z.iso.datetime({ offset: true }),
});

export type FakeReceipt = z.infer<typeof fakeReceiptSchema>;

/** The fake `Billing` issues these receipts, and only the fake `ReceiptVerifier` accepts them. */
export function encodeFakeReceipt({ transactionId, premiumUntil }: FakeReceipt): string {
  return `fake-receipt|${transactionId}|${premiumUntil}`;
}

/** Returns null when `receipt` was not issued by `encodeFakeReceipt`. */
export function decodeFakeReceipt(receipt: string): FakeReceipt | null {
  const [prefix, transactionId, premiumUntil] = receipt.split('|');
  if (prefix !== 'fake-receipt') return null;
  return fakeReceiptSchema.safeParse({ transactionId, premiumUntil }).data ?? null;
}
