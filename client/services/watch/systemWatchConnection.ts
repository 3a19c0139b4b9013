import { requireOptionalNativeModule } from 'expo';
import { Platform, TurboModuleRegistry } from 'react-native';

import { createAppleWatchConnection } from './appleWatchConnection';
import { unsupportedWatchConnection, type WatchConnection } from './watchConnection';
import { createWearConnection, type WearDataLayerModule } from './wearConnection';

export function createSystemWatchConnection(): WatchConnection {
  if (Platform.OS === 'android') {
    const nativeModule = requireOptionalNativeModule<WearDataLayerModule>('WearDataLayer');
    return nativeModule ? createWearConnection(nativeModule) : unsupportedWatchConnection;
  }
  // Importing the library throws when its native module is missing.
  return TurboModuleRegistry.get('WatchConnectivity')
    ? createAppleWatchConnection(() => import('react-native-watch-connectivity'))
    : unsupportedWatchConnection;
}
