import type { LocaleSettings } from '@/domain/format/dateFormatter';

import type { Backend } from './backend/backend';
import type { Billing } from './billing/billing';
import type { Clipboard } from './clipboard/clipboard';
import type { Clock } from './clock/clock';
import type { Connectivity } from './connectivity/connectivity';
import type { FilePicker } from './files/filePicker';
import type { HealthSource } from './health/healthSource';
import type { Links } from './links/links';
import type { Notifier } from './notifier/notifier';
import type { DateTimePicker } from './picker/dateTimePicker';
import type { ShareSheet } from './sharing/shareSheet';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { WatchConnection } from './watch/watchConnection';

/** Everything outside the app's own code. An entry point creates these and passes them to `App`. */
export interface AppServices {
  storage: KeyValueStorage;
  clock: Clock;
  createId: () => string;
  getLocale: () => LocaleSettings;
  DateTimePicker: DateTimePicker;
  shareSheet: ShareSheet;
  notifier: Notifier;
  billing: Billing;
  backend: Backend;
  connectivity: Connectivity;
  links: Links;
  clipboard: Clipboard;
  /** The phone's IANA time zone name. */
  getTimeZone: () => string;
  healthSource: HealthSource;
  watch: WatchConnection;
  filePicker: FilePicker;
}
