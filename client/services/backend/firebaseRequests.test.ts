import { signIn } from './firebaseRequests';

jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));
jest.mock('firebase/auth', () => ({
  EmailAuthProvider: { credential: (email) => ({ email }) },
  async signInWithCredential(auth, { email }) {
    auth.currentUser = { uid: 'account', email };
    return { user: auth.currentUser };
  },
  async updateCurrentUser(auth, user) {
    auth.currentUser = user;
  },
}));

const CREDENTIALS = { email: 'sam@example.com', password: 'a long password' };

function createResponse(status, body) {
  return { ok: status === 200, status, json: async () => body };
}

function startSignIn(respond, getIdToken = async () => 'token') {
  jest.spyOn(globalThis, 'fetch').mockImplementation(respond);
  const auth = { currentUser: { uid: 'anonymous', isAnonymous: true, getIdToken } };
  return { auth, result: signIn({ auth }, CREDENTIALS, 'https://functions.duskwell.test') };
}

afterEach(() => jest.restoreAllMocks());

describe('a sign-in that replaces an anonymous user', () => {
  test.each([
    ['is deleted', createResponse(200, { result: null })],
    [
      'was deleted by an earlier attempt',
      createResponse(401, { error: { details: { reason: 'accountDeleted' } } }),
    ],
  ])('it succeeds when that user %s', async (_state, response) => {
    const { result } = startSignIn(async () => response);

    expect(await result).toMatchObject({ uid: 'account' });
  });

  test('it succeeds when that user’s token cannot be refreshed again', async () => {
    const error = { code: 'auth/user-token-expired', message: '' };

    const { result } = startSignIn(jest.fn(), () => Promise.reject(error));

    expect(await result).toMatchObject({ uid: 'account' });
  });

  test.each([
    ['gets no response', () => Promise.reject(new TypeError('Network request failed'))],
    ['fails on the server', async () => createResponse(500, { error: { status: 'INTERNAL' } })],
  ])('it restores that user’s session when the deletion %s', async (_failure, respond) => {
    const { auth, result } = startSignIn(respond);

    await expect(result).rejects.toThrow();

    expect(auth.currentUser.uid).toBe('anonymous');
  });
});
