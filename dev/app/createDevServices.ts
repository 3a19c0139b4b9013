import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { systemFilePicker } from '@/services/files/systemFilePicker';
import { getPhoneLocale } from '@/services/locale/phoneLocale';
import { NativeDateTimePicker } from '@/services/picker/NativeDateTimePicker';
import { systemShareSheet } from '@/services/sharing/systemShareSheet';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { BrowserDateTimePicker } from '../browser/BrowserDateTimePicker';
import { browserFilePicker } from '../browser/browserFilePicker';
import { getBrowserLocale } from '../browser/browserLocale';
import { createBrowserShareSheet } from '../browser/browserShareSheet';
import { indexedDbStorage } from '../browser/indexedDbStorage';
import type { DevSettingsStore } from '../fakes/devSettings';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';

const isBrowser = Platform.OS === 'web';

export const deviceStorage: KeyValueStorage = isBrowser ? indexedDbStorage : AsyncStorage;

/** The fakes, plus the phone's own modules, or their stand-ins in the browser preview. */
export function createDevServices(settings: DevSettingsStore): FakeServices {
  return {
    ...createFakeServices(settings, deviceStorage),
    createId: randomUUID,
    getLocale: isBrowser ? getBrowserLocale : getPhoneLocale,
    shareSheet: isBrowser ? createBrowserShareSheet(settings) : systemShareSheet,
    filePicker: isBrowser ? browserFilePicker : systemFilePicker,
    DateTimePicker: isBrowser ? BrowserDateTimePicker : NativeDateTimePicker,
  };
}
