import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from './App';
import type { AppServices } from './services/appServices';
import { unavailableBilling } from './services/billing/billing';
import { systemClock } from './services/clock/clock';
import { unavailableHealthSource } from './services/health/healthSource';
import { getPhoneLocale } from './services/locale/phoneLocale';
import { reloadOnTimeZoneChange } from './services/locale/reloadOnTimeZoneChange';
import { localNotifier } from './services/notifier/localNotifier';
import { NativeDateTimePicker } from './services/picker/NativeDateTimePicker';
import { systemShareSheet } from './services/sharing/systemShareSheet';
import { createSystemWatchConnection } from './services/watch/systemWatchConnection';

const services: AppServices = {
  storage: AsyncStorage,
  clock: systemClock,
  createId: randomUUID,
  getLocale: getPhoneLocale,
  DateTimePicker: NativeDateTimePicker,
  shareSheet: systemShareSheet,
  notifier: localNotifier,
  billing: unavailableBilling,
  healthSource: unavailableHealthSource,
  watch: createSystemWatchConnection(),
};

reloadOnTimeZoneChange();
registerRootComponent(() => createElement(App, { services }));
