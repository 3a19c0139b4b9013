import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

/** `plugins/withHealthConnectRationale.js` turns Health Connect's rationale intent into this. */
const PRIVACY_URL = 'duskwell://privacy';

/** Opens the privacy screen on top of the current one, also before onboarding. */
export function PrivacyLinkHandler(): null {
  const navigation = useNavigation();
  useEffect(() => {
    function handleUrl(url: string | null | undefined): void {
      if (url === PRIVACY_URL) navigation.navigate('Privacy');
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [navigation]);
  return null;
}
