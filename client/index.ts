import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from './App';
import type { AppServices } from './services/appServices';
import { createProjectBackend } from './services/backend/projectBackend';
import { unavailableBilling } from './services/billing/billing';
import { phoneClipboard } from './services/clipboard/phoneClipboard';
import { systemClock } from './services/clock/clock';
import { phoneConnectivity } from './services/connectivity/phoneConnectivity';
import { systemFilePicker } from './services/files/systemFilePicker';
import { phoneHealthSource } from './services/health/phoneHealthSource';
import { createPhoneLinks } from './services/links/phoneLinks';
import { getPhoneLocale } from './services/locale/phoneLocale';
import { getPhoneTimeZone } from './services/locale/phoneTimeZone';
import { reloadOnTimeZoneChange } from './services/locale/reloadOnTimeZoneChange';
import { localNotifier } from './services/notifier/localNotifier';
import { NativeDateTimePicker } from './services/picker/NativeDateTimePicker';
import { phoneSecureStore } from './services/secureStore/phoneSecureStore';
import { systemShareSheet } from './services/sharing/systemShareSheet';
import { createSystemWatchConnection } from './services/watch/systemWatchConnection';

const firebaseProject = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
};

const services: AppServices = {
  storage: AsyncStorage,
  clock: systemClock,
  createId: randomUUID,
  getLocale: getPhoneLocale,
  DateTimePicker: NativeDateTimePicker,
  shareSheet: systemShareSheet,
  notifier: localNotifier,
  billing: unavailableBilling,
  backend: createProjectBackend(firebaseProject, phoneSecureStore, phoneConnectivity),
  connectivity: phoneConnectivity,
  links: createPhoneLinks(),
  clipboard: phoneClipboard,
  getTimeZone: getPhoneTimeZone,
  watch: createSystemWatchConnection(),
  healthSource: phoneHealthSource,
  filePicker: systemFilePicker,
};

reloadOnTimeZoneChange();
registerRootComponent(() => createElement(App, { services }));
