import { MEDIA_KINDS, type Media, type MediaKind } from '@creative-network/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { plural, showError, useIsOnline } from '@/shared/services';
import type { PickSource } from '../device/localFile';
import { chooseFiles } from './choose';
import {
  areSame,
  createUploadQueue,
  toSaved,
  type SavedUpload,
  type Upload,
  type UploadQueue,
} from './uploadQueue';

export interface UploadOptions {
  /** With 1, a new file replaces the old. */
  max: number;
  kinds?: readonly MediaKind[];
  /** Read once. `reset` loads others later. */
  initial?: SavedUpload[];
  /** Called with what a draft should keep, each time that changes. */
  onChange?: (saved: SavedUpload[]) => void;
}

export interface Uploads extends Omit<UploadQueue, 'store' | 'run' | 'add'> {
  max: number;
  kinds: readonly MediaKind[];
  items: Upload[];
  /** The finished uploads, in order. */
  media: Media[];
  mediaIds: string[];
  /** Alt text by media id. */
  alts: Record<string, string>;
  saved: SavedUpload[];
  busy: boolean;
  /** Every file is uploaded. */
  ready: boolean;
  /** Why they are not ready, in words for the person. */
  obstacle: string | undefined;
  /** `inPlaceOf` is the key of an item to replace. */
  pick(source: PickSource, inPlaceOf?: string): Promise<void>;
}

export function shownMedia({ media, freshUrl, alt }: Upload): Media | undefined {
  return media && { ...media, url: freshUrl ?? media.url, alt: alt.trim() || null };
}

/** The attachments of a form. Each is uploaded as soon as it is chosen. */
export function useUploads({ max, kinds = MEDIA_KINDS, initial = [], onChange }: UploadOptions): Uploads {
  const [queue] = useState(() => createUploadQueue(kinds, initial));
  const { store, run: _run, add, ...actions } = queue;
  const items = useStore(store);
  const isOnline = useIsOnline();

  const announce = useEffectEvent((now: Upload[], before: Upload[]) => {
    if (!areSame(now, before)) onChange?.(now.map(toSaved));
  });
  useEffect(() => queue.store.subscribe((now, before) => announce(now, before)), [queue]);
  useEffect(() => queue.run(), [queue]);

  async function pick(source: PickSource, inPlaceOf?: string): Promise<void> {
    const replaced = max === 1 ? store.getState()[0]?.key : inPlaceOf;
    const limit = replaced ? 1 : max - store.getState().length;
    if (limit < 1) showError(`You can add at most ${plural(max, 'file')}`);
    else add(await chooseFiles({ source, kinds, limit }), replaced);
  }

  const media = items.flatMap((item) => shownMedia(item) ?? []);
  const busy = items.some(({ status }) => status === 'uploading');
  const ready = items.every(({ status }) => status === 'done');
  const trouble = isOnline
    ? 'Fix or remove the file marked in red.'
    : "Uploads go on when you're back online.";
  const holdUp = busy ? 'Uploading…' : trouble;
  return {
    ...actions,
    max,
    kinds,
    items,
    media,
    mediaIds: media.map(({ id }) => id),
    alts: Object.fromEntries(media.flatMap(({ id, alt }) => (alt ? [[id, alt]] : []))),
    saved: items.map(toSaved),
    busy,
    ready,
    obstacle: ready ? undefined : holdUp,
    pick,
  };
}
