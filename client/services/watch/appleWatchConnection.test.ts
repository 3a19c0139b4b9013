import { createAppleWatchConnection } from './appleWatchConnection';

/** A stand-in for the parts of react-native-watch-connectivity that the adapter calls. */
function createConnection({ isPaired = true, isInstalled = true, isActivated = true } = {}) {
  const listeners = {};
  let applicationContext = {};
  const library = {
    watchEvents: { addListener: (event, listener) => (listeners[event] = listener) },
    getIsPaired: async () => isPaired,
    getIsWatchAppInstalled: async () => isInstalled,
    getApplicationContext: async () => applicationContext,
    updateApplicationContext(context) {
      if (isActivated) applicationContext = context;
    },
  };
  return { library, listeners, connection: createAppleWatchConnection(async () => library) };
}

test.each([
  ['noWatch', { isPaired: false, isInstalled: false }],
  ['appNotInstalled', { isInstalled: false }],
  ['connected', {}],
])('getStatus returns %s for %j', async (expectedStatus, options) => {
  expect(await createConnection(options).connection.getStatus()).toBe(expectedStatus);
});

test('publishState sets the application context', async () => {
  const { connection, library } = createConnection();

  await connection.publishState('{"version":1}');

  expect(await library.getApplicationContext()).toEqual({ json: '{"version":1}' });
});

test('publishState rejects when the session refuses the update', async () => {
  const { connection } = createConnection({ isActivated: false });

  await expect(connection.publishState('{}')).rejects.toThrow('updateApplicationContext');
});

test('listCommands returns each delivered text once', async () => {
  const { connection, listeners } = createConnection();
  await connection.getStatus();

  listeners['user-info']([{ json: 'first' }, { json: 'first' }, { json: 7 }, { json: 'second' }]);

  expect(await connection.listCommands()).toEqual(['first', 'second']);
});

test('discardCommands empties the list', async () => {
  const { connection, listeners } = createConnection();
  await connection.getStatus();
  listeners['user-info']([{ json: 'first' }]);

  await connection.discardCommands();

  expect(await connection.listCommands()).toEqual([]);
});

test.each(['user-info', 'paired', 'installed'])('the %s event calls subscribers', async (event) => {
  const { connection, listeners } = createConnection();
  const subscriber = jest.fn();
  connection.subscribe(subscriber);
  await connection.getStatus();

  listeners[event]([]);

  expect(subscriber).toHaveBeenCalledTimes(1);
});
