import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './connectivity';

// By default the library polls a third-party URL for `isInternetReachable`, which is unused here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** `isConnected` is null while it is unknown, which counts as online so that requests are tried. */
export const phoneConnectivity: Connectivity = {
  isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
