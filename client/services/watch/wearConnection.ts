import type { WatchConnection } from './watchConnection';

/** The Expo module in `watch/modules/wear-data-layer`. */
export interface WearDataLayerModule extends Omit<WatchConnection, 'subscribe'> {
  addListener: (eventName: 'onChange', listener: () => void) => { remove: () => void };
}

export function createWearConnection(nativeModule: WearDataLayerModule): WatchConnection {
  return {
    getStatus: () => nativeModule.getStatus(),
    publishState: (message) => nativeModule.publishState(message),
    listCommands: () => nativeModule.listCommands(),
    discardCommands: () => nativeModule.discardCommands(),
    subscribe(listener) {
      const subscription = nativeModule.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
