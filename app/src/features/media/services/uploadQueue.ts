import { api, type Media, type MediaKind } from '@creative-network/contract';
import { createStore, type StoreApi } from 'zustand';
import { ApiError, call, messageOf, newClientId, onOnlineChange } from '@/shared/services';
import type { LocalFile } from '../device/localFile';
import { wrongKind, type ChosenFile } from './choose';
import { FileGone, UnfitFile, uploadFile } from './transfer';

/** An attachment as a draft keeps it: uploaded, or still on the device. */
export interface SavedUpload {
  key: string;
  kind: MediaKind;
  name: string;
  alt: string;
  media?: Media | undefined;
  file?: LocalFile | undefined;
  /** It is part of something already saved, so it cannot have run out. */
  attached?: boolean | undefined;
}

export interface Upload extends SavedUpload {
  /** `failed` can be retried, `unfit` cannot, and a `gone` file has to be chosen again. */
  status: 'uploading' | 'done' | 'failed' | 'unfit' | 'gone';
  progress: number;
  error?: string | undefined;
  /** A picture on the device, to show until the upload is done. */
  preview?: string | undefined;
  /** Stands in for the URL in a draft's `media`, which lasts only an hour. */
  freshUrl?: string;
}

export interface UploadQueue {
  store: StoreApi<Upload[]>;
  /** Starts work, and returns the function that stops it. */
  run(): () => void;
  add(chosen: ChosenFile[], inPlaceOf?: string): void;
  retry(key: string): void;
  retryAll(): void;
  remove(key: string): void;
  moveUp(key: string): void;
  setAlt(key: string, alt: string): void;
  reset(saved?: SavedUpload[]): void;
}

// More at once would only share the same line, and finish each file later.
const AT_ONCE = 2;
const GONE = {
  status: 'gone',
  error: 'This file is no longer here. Choose it again.',
  media: undefined,
} as const;

export function savedUploads(media: Media[]): SavedUpload[] {
  return media.map((each) => {
    const { id: key, kind, name, alt } = each;
    return { key, kind, name, alt: alt ?? '', media: each, attached: true };
  });
}

export function toSaved({ key, kind, name, alt, media, file, attached }: SavedUpload): SavedUpload {
  return { key, kind, name, alt, media, file, attached };
}

export function areSame(one: SavedUpload[], other: SavedUpload[]): boolean {
  return JSON.stringify(one.map(toSaved)) === JSON.stringify(other.map(toSaved));
}

function toUpload(saved: SavedUpload): Upload {
  if (saved.media) return { ...saved, status: 'done', progress: 1 };
  const preview = saved.kind === 'image' ? saved.file?.uri : undefined;
  return { ...saved, status: 'uploading', progress: 0, preview };
}

function failure(error: unknown): Partial<Upload> {
  if (error instanceof FileGone) return { ...GONE, preview: undefined };
  return { status: error instanceof UnfitFile ? 'unfit' : 'failed', error: messageOf(error) };
}

export function createUploadQueue(kinds: readonly MediaKind[], initial: SavedUpload[]): UploadQueue {
  const store = createStore<Upload[]>(() => initial.map(toUpload));
  const running = new Map<string, AbortController>();
  const change = (next: (items: Upload[]) => Upload[]): void => store.setState(next(store.getState()), true);
  const update = (key: string, patch: Partial<Upload>): void =>
    change((items) => items.map((item) => (item.key === key ? { ...item, ...patch } : item)));

  async function start({ key, kind, file }: Upload): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const report = (patch: Partial<Upload>): void => void (signal.aborted || update(key, patch));
    running.set(key, controller);
    try {
      if (!file) throw new FileGone();
      const media = await uploadFile(kind, file, {
        signal,
        onProgress: (progress) => report({ progress }),
        onPreview: (preview) => report({ preview }),
      });
      if (!kinds.includes(media.kind)) throw new UnfitFile(wrongKind(kinds));
      report({ status: 'done', progress: 1, kind: media.kind, media, file: undefined });
    } catch (error) {
      report(failure(error));
    }
  }

  function stopUnless(isWanted: (key: string) => boolean): void {
    for (const [key, controller] of [...running]) {
      if (isWanted(key)) continue;
      running.delete(key);
      controller.abort();
    }
  }

  /** Makes the transfers under way match the list. */
  function reconcile(): void {
    const due = store.getState().filter(({ status }) => status === 'uploading');
    stopUnless((key) => due.some((item) => item.key === key));
    // Starting one can change the list, and so run this again, so each turn looks afresh.
    const next = due.find(({ key }) => !running.has(key));
    if (!next || running.size >= AT_ONCE) return;
    void start(next);
    reconcile();
  }

  async function refresh({ key, media, attached }: Upload): Promise<void> {
    if (!media || attached) return;
    try {
      update(key, { freshUrl: (await call(api.getMedia, { params: { id: media.id } })).url });
    } catch (error) {
      // Offline, the upload is taken to be there still. Saving will tell.
      if (error instanceof ApiError && error.code === 'not_found') update(key, GONE);
    }
  }

  const refreshAll = (): void => store.getState().forEach((item) => void refresh(item));
  const retryWhere = (matches: (item: Upload) => boolean): void =>
    change((items) =>
      items.map((item) =>
        item.status === 'failed' && matches(item)
          ? { ...item, status: 'uploading', progress: 0, error: undefined }
          : item,
      ),
    );
  const retryAll = (): void => retryWhere(() => true);

  return {
    store,
    run() {
      const unsubscribe = store.subscribe(reconcile);
      const stopWatching = onOnlineChange((isOnline) => isOnline && retryAll());
      reconcile();
      refreshAll();
      return () => {
        unsubscribe();
        stopWatching();
        stopUnless(() => false);
      };
    },
    add(chosen, inPlaceOf) {
      if (chosen.length === 0) return;
      const fresh = (alt: string): Upload[] =>
        chosen.map(({ kind, file }) => toUpload({ key: newClientId(), kind, name: file.name, alt, file }));
      change((items) =>
        items.some(({ key }) => key === inPlaceOf)
          ? items.flatMap((item) => (item.key === inPlaceOf ? fresh(item.alt) : item))
          : [...items, ...fresh('')],
      );
    },
    retry: (key) => retryWhere((item) => item.key === key),
    retryAll,
    remove: (key) => change((items) => items.filter((item) => item.key !== key)),
    moveUp: (key) =>
      change((items) => {
        const at = items.findIndex((item) => item.key === key);
        return at < 1
          ? items
          : [...items.slice(0, at - 1), ...items.slice(at - 1, at + 1).reverse(), ...items.slice(at + 1)];
      }),
    setAlt: (key, alt) => update(key, { alt }),
    reset(saved = []) {
      if (areSame(saved, store.getState())) return;
      change(() => saved.map(toUpload));
      refreshAll();
    },
  };
}
