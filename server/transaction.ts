import type { Firestore, Transaction } from 'firebase-admin/firestore';

/**
 * Contending transactions can commit as slowly as one per attempt. A premium user's concurrent
 * requests make five commits to one document, which would use up the default of five attempts.
 */
const MAX_ATTEMPTS = 10;

export function runTransaction<Value>(
  firestore: Firestore,
  operation: (transaction: Transaction) => Promise<Value>,
): Promise<Value> {
  return firestore.runTransaction(operation, { maxAttempts: MAX_ATTEMPTS });
}
