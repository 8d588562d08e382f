import { GLANCE_TIME_MS, posterFile, posterSecond, type LocalFile, type VideoGlance } from './localFile';

const POSTER_WIDTH = 1280;

/** The multipart body for a file, or null if it is gone: a browser forgets chosen files when the page closes. */
export async function formFor({ uri, name }: LocalFile): Promise<FormData | null> {
  const content = await fetch(uri)
    .then((response) => response.blob())
    .catch(() => null);
  if (!content) return null;
  const form = new FormData();
  form.append('file', content, name);
  return form;
}

function reaches(video: HTMLVideoElement, event: 'loadedmetadata' | 'seeked'): Promise<boolean> {
  return new Promise((resolve) => {
    video.addEventListener(event, () => resolve(true));
    video.addEventListener('error', () => resolve(false));
    setTimeout(() => resolve(false), GLANCE_TIME_MS);
  });
}

async function frameOf(video: HTMLVideoElement, second: number): Promise<LocalFile | undefined> {
  video.currentTime = second;
  if (!video.videoWidth || !(await reaches(video, 'seeked'))) return undefined;
  const canvas = document.createElement('canvas');
  canvas.width = Math.min(POSTER_WIDTH, video.videoWidth);
  canvas.height = Math.round((canvas.width * video.videoHeight) / video.videoWidth);
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return posterFile(canvas.toDataURL('image/jpeg', 0.9));
}

export async function glanceAtVideo({ uri }: LocalFile): Promise<VideoGlance> {
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto', src: uri });
  if (!(await reaches(video, 'loadedmetadata'))) return {};
  // A browser's own recordings do not state their length.
  const seconds = Number.isFinite(video.duration) ? video.duration : undefined;
  return { seconds, poster: await frameOf(video, posterSecond(seconds)) };
}
