import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { FileToShare, LinkOutcome } from './sharing.types';

export async function offerLink(url: string, title: string): Promise<LinkOutcome> {
  // Android ignores `url`.
  await Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title });
  return 'shared';
}

export async function offerFile(source: FileToShare): Promise<void> {
  const file = new File(Paths.cache, source.name.replace(/[/\\:*?"<>|#%[\]]/g, '_'));
  if ('url' in source) {
    await File.downloadFileAsync(source.url, file, { idempotent: true });
  } else {
    file.create({ overwrite: true });
    file.write(source.text);
  }
  await shareAsync(file.uri, { mimeType: source.mime, dialogTitle: source.name });
}
