import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native';
import type { LocalFile } from './localFile';

// Twice what the server shows, so that its own resizing has detail to work from.
const SHRUNK_PIXELS = 16_000_000;

/** Adds the picture's size, if the device can read it. */
export function measured(file: LocalFile): Promise<LocalFile> {
  if (file.width && file.height) return Promise.resolve(file);
  return new Promise((resolve) => {
    Image.getSize(
      file.uri,
      (width, height) => resolve({ ...file, width, height }),
      () => resolve(file),
    );
  });
}

/** A smaller copy, or null if the device cannot make one without stopping an animation. */
export async function shrunk({ uri, name, mime, width, height }: LocalFile): Promise<LocalFile | null> {
  if (!width || !height || mime === 'image/gif') return null;
  const scale = Math.min(1, Math.sqrt(SHRUNK_PIXELS / (width * height)));
  const format = mime === 'image/png' || mime === 'image/webp' ? SaveFormat.PNG : SaveFormat.JPEG;
  try {
    const image = await ImageManipulator.manipulate(uri)
      .resize({ width: Math.round(width * scale) })
      .renderAsync();
    const saved = await image.saveAsync({ format, compress: 0.92 });
    return { uri: saved.uri, name, mime: `image/${format}`, width: saved.width, height: saved.height };
  } catch {
    return null;
  }
}
