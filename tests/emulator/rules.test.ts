import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
  type DocumentData,
  type DocumentReference,
} from 'firebase/firestore';

import { EMULATOR_SUITES } from '@dev/emulators/settings';
import { nicknameSchema } from '@shared/profile';

const ROLES = ['owner', 'participant', 'stranger', 'nobody'] as const;
type Role = (typeof ROLES)[number];

const DOCUMENTS: Record<string, DocumentData> = {
  'profiles/owner': { nickname: 'Robin' },
  'entitlements/owner': { premiumUntil: '2027-07-01T00:00:00Z' },
  'coachUsage/owner': { replyCount: 3 },
  'coachInstallations/installation': { free: [] },
  'coachDailyUsage/2027-06-01': { replyCount: 1 },
  'battles/battle': { creatorUid: 'owner', participantUids: ['owner', 'participant'] },
  'enrollments/owner': { battleIds: [] },
  'enrollments/owner/createRequests/request': { battleId: 'battle' },
  'profiles/owner/roles/admin': { enabled: true },
  'roles/owner': { role: 'admin' },
};

/** Every operation that is absent here must be denied to every role. */
const ALLOWED_ROLES: Record<string, Role[]> = {
  'get profiles/owner': ['owner'],
  'create profiles/owner': ['owner'],
  'update profiles/owner': ['owner'],
  'get entitlements/owner': ['owner'],
  'get coachUsage/owner': ['owner'],
  'get battles/battle': ['owner', 'participant'],
};

type Operation = (ref: DocumentReference, data: DocumentData) => Promise<unknown>;
const OPERATIONS: Record<string, Operation> = {
  get: (ref) => getDoc(ref),
  list: (ref) => getDocs(ref.parent),
  create: (ref, data) => setDoc(ref, data),
  update: (ref, data) => updateDoc(ref, data),
  delete: (ref) => deleteDoc(ref),
};

let environment: RulesTestEnvironment;
let contexts: Record<Role, RulesTestContext>;

beforeAll(() => {
  // The client logs every denied write.
  setLogLevel('silent');
});

beforeEach(async () => {
  const { projectId, host, ports } = EMULATOR_SUITES.test;
  environment = await initializeTestEnvironment({
    projectId,
    firestore: { host, port: ports.firestore },
  });
  contexts = {
    owner: environment.authenticatedContext('owner'),
    participant: environment.authenticatedContext('participant'),
    stranger: environment.authenticatedContext('stranger'),
    nobody: environment.unauthenticatedContext(),
  };
});

function seedDocument(path: string): Promise<void> {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), DOCUMENTS[path]),
  );
}

async function listAllowedRoles(
  sendRequest: (firestore: ReturnType<RulesTestContext['firestore']>) => Promise<unknown>,
): Promise<Role[]> {
  const allowedRoles: Role[] = [];
  // The owner is last, so that a successful write cannot change what the other roles meet.
  for (const role of [...ROLES].reverse()) {
    await sendRequest(contexts[role].firestore()).then(
      () => allowedRoles.unshift(role),
      (error) => expect(error.code).toBe('permission-denied'),
    );
  }
  return allowedRoles;
}

describe.each(Object.entries(DOCUMENTS))('%s', (path, data) => {
  const cases = Object.entries(OPERATIONS).map(([name, operation]) => {
    return { name, operation, expected: ALLOWED_ROLES[`${name} ${path}`] ?? [] };
  });

  test.each(cases)('$name is allowed to $expected', async ({ name, operation, expected }) => {
    if (name !== 'create') await seedDocument(path);
    const roles = await listAllowedRoles((firestore) => operation(doc(firestore, path), data));
    expect(roles).toEqual(expected);
  });
});

test.each(['owner', 'participant'])('only the %s lists their battles', async (uid) => {
  await seedDocument('battles/battle');
  const filter = where('participantUids', 'array-contains', uid);
  expect(
    await listAllowedRoles((firestore) => getDocs(query(collection(firestore, 'battles'), filter))),
  ).toEqual([uid]);
});

test.each([
  ['profiles/owner', { premium: true }],
  ['profiles/owner', { role: 'admin' }],
  ['profiles/owner', { nickname: 7 }],
  ['profiles/owner', { nickname: ' Robin ' }],
  ['entitlements/owner', { premiumUntil: '2099-01-01T00:00:00Z' }],
  ['coachUsage/owner', { replyCount: 0 }],
  ['battles/battle', { 'scores.owner': [100] }],
  ['battles/battle', { winnerUid: 'owner' }],
  ['battles/battle', { participantUids: ['owner', 'stranger'] }],
])('no client updates %s with %j', async (path, fields) => {
  await seedDocument(path);
  expect(await listAllowedRoles((firestore) => updateDoc(doc(firestore, path), fields))).toEqual(
    [],
  );
});

test.each([
  ['R', true],
  ['R'.repeat(24), true],
  ['Zoë 睡眠', true],
  ['🌙'.repeat(24), true],
  ['🌙'.repeat(25), false],
  ['R'.repeat(25), false],
  ['', false],
  ['   ', false],
  ['Rob\nin', false],
])(
  'the rules and the schema agree that the nickname %p is valid: %p',
  async (nickname, isValid) => {
    const roles = await listAllowedRoles((firestore) =>
      setDoc(doc(firestore, 'profiles/owner'), { nickname }),
    );
    expect(roles).toEqual(isValid ? ['owner'] : []);
    expect(nicknameSchema.safeParse(nickname).success).toBe(isValid);
  },
);
