import type { MediaKind } from '@creative-network/contract';
import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from './localFile';

export const MIME_PATTERNS: Record<MediaKind, string> = {
  image: 'image/*',
  video: 'video/*',
  document: 'application/pdf',
};

export async function browseFiles(types: string[], limit: number): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type: types, multiple: limit > 1, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mime: mimeType ?? '',
    bytes: size,
  }));
}
