import { createFirebaseBackend } from './firebaseBackend';
import { createProjectBackend } from './projectBackend';

function createStalledBackend(isOnline) {
  const loadClient = jest.fn(() => new Promise(() => undefined));
  const connectivity = { isOnline: async () => isOnline };
  return {
    loadClient,
    backend: createFirebaseBackend({ functionsUrl: '', connectivity, loadClient }),
  };
}

jest.mock('./firebaseRequests', () => ({}));

test('an offline call fails without loading Firebase', async () => {
  const { backend, loadClient } = createStalledBackend(false);

  expect(await backend.callFunction('deleteAccount', {})).toEqual({ error: 'offline' });
  expect(loadClient).not.toHaveBeenCalled();
});

test('a call without an answer times out', async () => {
  const { backend } = createStalledBackend(true);

  const result = await backend.callFunction('deleteAccount', {}, { timeoutMs: 1 });

  expect(result).toEqual({ error: 'timeout' });
});

test('without project settings the backend is unavailable', async () => {
  const backend = createProjectBackend({ apiKey: 'key' });

  expect(await backend.ensureIdentity()).toEqual({ error: 'unavailable' });
});
