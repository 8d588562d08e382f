import { MEDIA_KINDS, mediaNoun, UNSUPPORTED_UPLOAD, type MediaKind } from '@creative-network/contract';
import { openSettings } from 'expo-linking';
import { confirm } from '@/shared/components';
import { plural, showError } from '@/shared/services';
import type { LocalFile, PickRequest, PickSource } from '../device/localFile';
import { pickFiles } from '../device/pickers';

export interface ChosenFile {
  kind: MediaKind;
  file: LocalFile;
}

// A file's type or its ending is enough here, since devices often give only one. The server goes by content.
const SIGNS: Record<MediaKind, RegExp> = {
  image: /^image\/(jpeg|png|webp|gif|hei[cf]|avif|tiff) |\.(jpe?g|png|webp|gif|hei[cf]|avif|tiff?)$/i,
  video: /^video\/(mp4|x-m4v|quicktime|webm) |\.(mp4|m4v|mov|webm)$/i,
  document: /^application\/pdf |\.pdf$/i,
};

export function wrongKind(kinds: readonly MediaKind[]): string {
  return kinds.length === MEDIA_KINDS.length
    ? UNSUPPORTED_UPLOAD
    : `Use ${kinds.map((kind) => `a ${mediaNoun(kind)}`).join(' or ')}`;
}

async function offerSettings(source: PickSource): Promise<void> {
  const what = source === 'library' ? 'photos' : 'camera';
  const wantsSettings = await confirm({
    title: `Allow access to your ${what}`,
    message: `Creative Network needs your permission to use your ${what}. You can give it in Settings.`,
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (wantsSettings) await openSettings();
}

/** Lets the person pick files, and tells them about any that cannot be taken. */
export async function chooseFiles(request: PickRequest): Promise<ChosenFile[]> {
  const picked = await pickFiles(request).catch((error: unknown) => {
    showError(error);
    return [];
  });
  if (picked === 'denied') return offerSettings(request.source).then(() => []);

  const chosen = picked.flatMap((file) => {
    const kind = request.kinds.find((each) => SIGNS[each].test(`${file.mime} ${file.name}`));
    if (!kind) showError(`Can't add ${file.name}. ${wrongKind(request.kinds)}.`);
    return kind ? [{ kind, file }] : [];
  });
  const extra = chosen.length - request.limit;
  if (extra > 0)
    showError(`There is room for ${plural(request.limit, 'more file')}, so ${extra} stayed out.`);
  return chosen.slice(0, request.limit);
}
