import { addEventListener, getInitialURL } from 'expo-linking';

import type { Links } from './links';

export function createPhoneLinks(): Links {
  // The system keeps returning the launch link, also after `restartApp` subscribes again.
  let hasReadLaunchLink = false;
  return {
    subscribe(listener) {
      if (!hasReadLaunchLink) void getInitialURL().then((url) => url && listener(url));
      hasReadLaunchLink = true;
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
