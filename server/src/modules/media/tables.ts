import type { MediaKind } from '@creative-network/contract';
import type { Generated } from 'kysely';

/** A place where an upload can be shown. The part before the dot is the kind of thing that holds it. */
export type MediaSlot =
  | 'profile.avatar'
  | 'profile.cover'
  | 'portfolio.media'
  | 'gallery.media'
  | 'post.media'
  | 'job.references'
  | 'project.cover'
  | 'application.document'
  | 'application.samples'
  | 'group.cover'
  | 'message.image';

export interface MediaTables {
  media: {
    id: string;
    account_id: string;
    kind: MediaKind;
    mime: string;
    size_bytes: number;
    name: string;
    width: number | null;
    height: number | null;
    duration_sec: number | null;
    placeholder: string | null;
    created_at: Date;
    stills: Generated<number[]>;
    first_attached_at: Date | null;
    released: Generated<boolean>;
  };
  media_trash: { media_id: string; due_at: Date | null };
  media_refs: { subject_id: string; slot: MediaSlot; position: number; media_id: string; alt: string | null };
}
