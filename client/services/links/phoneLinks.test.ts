import { createPhoneLinks } from './phoneLinks';

jest.mock('expo-linking', () => ({
  getInitialURL: async () => 'duskwell://invite/launch',
  addEventListener: () => ({ remove: () => undefined }),
}));

test('the launch link is reported to the first subscription only', async () => {
  const links = createPhoneLinks();
  const listener = jest.fn();

  links.subscribe(listener);
  links.subscribe(listener);
  await new Promise(setImmediate);

  expect(listener.mock.calls).toEqual([['duskwell://invite/launch']]);
});
