import type * as WatchConnectivity from 'react-native-watch-connectivity';

import type { WatchConnection } from './watchConnection';

type Library = typeof WatchConnectivity;

/**
 * WatchConnectivity carries property lists, which have no null, so each message is JSON text under
 * the key `json`. It delivers a command once, and this adapter holds commands in memory only: the
 * watch sends a command again until the phone acknowledges it.
 */
export function createAppleWatchConnection(loadLibrary: () => Promise<Library>): WatchConnection {
  const commands = new Set<string>();
  const listeners = new Set<() => void>();
  let startedLibrary: Promise<Library> | undefined;

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  async function startLibrary(): Promise<Library> {
    const library = await loadLibrary();
    library.watchEvents.addListener('user-info', (payloads) => {
      for (const { json } of payloads) if (typeof json === 'string') commands.add(json);
      notifyListeners();
    });
    library.watchEvents.addListener('paired', notifyListeners);
    library.watchEvents.addListener('installed', notifyListeners);
    return library;
  }

  function getLibrary(): Promise<Library> {
    startedLibrary ??= startLibrary();
    return startedLibrary;
  }

  return {
    async getStatus() {
      const { getIsPaired, getIsWatchAppInstalled } = await getLibrary();
      if (!(await getIsPaired())) return 'noWatch';
      // Reachability is not used: it is false whenever the watch app is closed.
      return (await getIsWatchAppInstalled()) ? 'connected' : 'appNotInstalled';
    },
    async publishState(message) {
      const { updateApplicationContext, getApplicationContext } = await getLibrary();
      updateApplicationContext({ json: message });
      // The update returns no result, so reading the context back detects a failure.
      if ((await getApplicationContext())?.json !== message) {
        throw new Error('WCSession rejected updateApplicationContext.');
      }
    },
    listCommands: async () => [...commands],
    discardCommands: async () => commands.clear(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
