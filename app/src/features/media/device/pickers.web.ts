import { launchCameraAsync } from 'expo-image-picker';
import { browseFiles, MIME_PATTERNS } from './fileBrowser';
import type { PickOutcome, PickRequest } from './localFile';

// Many browsers do not know these as pictures. For the same reason the image picker, which drops them, is not used.
const UNKNOWN_PICTURES = ['.heic', '.heif'];

export async function pickFiles({ source, kinds, limit }: PickRequest): Promise<PickOutcome> {
  if (source === 'files' || source === 'library') {
    const offered = kinds.filter((kind) => source === 'files' || kind !== 'document');
    const types = offered.map((kind) => MIME_PATTERNS[kind]);
    return browseFiles(offered.includes('image') ? [...types, ...UNKNOWN_PICTURES] : types, limit);
  }
  const { assets } = await launchCameraAsync({ mediaTypes: source === 'camera' ? 'images' : 'videos' });
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    name: fileName ?? 'camera',
    mime: mimeType ?? '',
    bytes: fileSize,
  }));
}
