import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer, TextFile } from '@/platform/FileSharer';

async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so Android removes it, not the app.
  const file = new File(Paths.cache, name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export function createFileSharer(): FileSharer {
  return { shareFile };
}
