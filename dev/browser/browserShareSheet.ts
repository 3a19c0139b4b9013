import { captureRef } from 'react-native-view-shot';

import type { DevSettingsStore } from '../fakes/devSettings';
import {
  createFakeShareSheet,
  type FakeShareSheet,
  type SharedItem,
} from '../fakes/fakeShareSheet';

function deliverItem({ name, content }: SharedItem): void {
  if (!name) return console.info(`Shared text:\n${content}`);
  const link = document.createElement('a');
  link.download = name;
  link.href = content.startsWith('data:') ? content : URL.createObjectURL(new Blob([content]));
  link.click();
}

/** Downloads a shared file, and prints shared text to the console. */
export function createBrowserShareSheet(settings: DevSettingsStore): FakeShareSheet {
  return createFakeShareSheet(settings, {
    captureView: (view) => captureRef(view, { format: 'png', result: 'data-uri' }),
    onShare: deliverItem,
  });
}
