/** The Firestore collections that the app can read. firestore.rules says who reads which. */
export const COLLECTIONS = {
  battles: 'battles',
  coachUsage: 'coachUsage',
  entitlements: 'entitlements',
  profiles: 'profiles',
} as const;
