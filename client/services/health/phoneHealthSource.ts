import { Linking, Platform } from 'react-native';

import { createHealthConnectSource } from './healthConnectSource';
import { createHealthKitSource } from './healthKitSource';
import type { HealthSource } from './healthSource';

/** Each library is evaluated on first use, and only on its own platform. */
export const phoneHealthSource: HealthSource =
  Platform.OS === 'ios'
    ? createHealthKitSource(
        () => import('@kingstinct/react-native-healthkit'),
        () => Linking.openURL('x-apple-health://'),
      )
    : createHealthConnectSource(() => import('react-native-health-connect'));
