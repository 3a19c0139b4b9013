import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ShareSheet } from './shareSheet';

const UNIFORM_TYPE_IDS = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
  'image/png': 'public.png',
};

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** The file outlives the call, because Android's receiving app reads it after the sheet closes. */
async function writeAndShare(
  name: string,
  mimeType: keyof typeof UNIFORM_TYPE_IDS,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<void> {
  const file = new File(getShareDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDS[mimeType] });
}

export const systemShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  shareFile: ({ name, mimeType, text }) => writeAndShare(name, mimeType, text, 'utf8'),

  async shareView(view, name) {
    const image = await captureRef(view, { format: 'png', result: 'base64' });
    await writeAndShare(name, 'image/png', image, 'base64');
  },

  async removeTemporaryFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
