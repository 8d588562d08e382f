import { File } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { GLANCE_TIME_MS, posterFile, posterSecond, type LocalFile, type VideoGlance } from './localFile';

/** The multipart body for a file, or null if the system has cleared it away. */
export async function formFor({ uri, name, mime }: LocalFile): Promise<FormData | null> {
  if (!new File(uri).exists) return null;
  const form = new FormData();
  // React Native reads a part of this shape from disk. Android refuses one without a type.
  form.append('file', { uri, name, type: mime || 'application/octet-stream' } as unknown as Blob);
  return form;
}

async function lengthOf(uri: string): Promise<number | undefined> {
  const player = createVideoPlayer(uri);
  const seconds = await new Promise<number | undefined>((resolve) => {
    const giveUp = setTimeout(() => resolve(undefined), GLANCE_TIME_MS);
    player.addListener('sourceLoad', ({ duration }) => {
      clearTimeout(giveUp);
      resolve(duration);
    });
  });
  player.release();
  return seconds;
}

export async function glanceAtVideo(file: LocalFile): Promise<VideoGlance> {
  const seconds = file.seconds ?? (await lengthOf(file.uri));
  const time = Math.round(posterSecond(seconds) * 1000);
  const frame = await getThumbnailAsync(file.uri, { time, quality: 0.9 }).catch(() => null);
  return { seconds, poster: frame ? posterFile(frame.uri) : undefined };
}
