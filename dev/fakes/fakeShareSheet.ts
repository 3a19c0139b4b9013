import type { ShareSheet } from '@/services/sharing/shareSheet';

import type { DevSettingsStore } from './devSettings';

export interface SharedItem {
  /** The file name; undefined for plain text. */
  name?: string;
  /** The text, or an image as a data URL. */
  content: string;
}

export interface FakeShareSheet extends ShareSheet {
  sharedItems: SharedItem[];
}

interface FakeShareSheetOptions {
  captureView?: (view: Parameters<ShareSheet['shareView']>[0]) => Promise<string>;
  onShare?: (item: SharedItem) => void;
}

export function createFakeShareSheet(
  settings: DevSettingsStore,
  { captureView, onShare }: FakeShareSheetOptions = {},
): FakeShareSheet {
  const sharedItems: SharedItem[] = [];

  async function share(item: SharedItem): Promise<void> {
    if (settings.getState().shareBehavior === 'fail') throw new Error('The share sheet failed.');
    sharedItems.push(item);
    onShare?.(item);
  }

  return {
    sharedItems,
    shareText: (content) => share({ content }),
    shareFile: ({ name, text }) => share({ name, content: text }),
    shareView: async (view, name) => share({ name, content: (await captureView?.(view)) ?? '' }),
    async removeTemporaryFiles() {
      sharedItems.length = 0;
    },
  };
}
