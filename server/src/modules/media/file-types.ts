import path from 'node:path';
import type { MediaKind } from '@creative-network/contract';

const KIND_BY_MIME: Record<string, MediaKind> = {
  'image/jpeg': 'image',
  'image/png': 'image',
  'image/apng': 'image',
  'image/webp': 'image',
  'image/gif': 'image',
  'image/heic': 'image',
  'image/heif': 'image',
  'image/heic-sequence': 'image',
  'image/heif-sequence': 'image',
  'image/avif': 'image',
  'image/tiff': 'image',
  'video/mp4': 'video',
  'video/x-m4v': 'video',
  'video/quicktime': 'video',
  'video/webm': 'video',
  'application/pdf': 'document',
};

const EXTENSION_BY_STORED_MIME: Record<string, string> = {
  'image/jpeg': '.jpg',
  'image/webp': '.webp',
  'video/mp4': '.mp4',
  'video/webm': '.webm',
  'application/pdf': '.pdf',
};

const KNOWN_EXTENSION = /\.(jpe?g|a?png|webp|gif|hei[cf]|avif|tiff?|mp4|m4v|mov|webm|pdf)$/i;
// Controls, lone surrogates, marks that reverse text, and what file systems forbid.
const UNSAFE_IN_NAMES = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069<>:"|?*]/gu;
const LONGEST_STEM = 120;

export function kindOf(detected: { mime: string } | undefined): MediaKind | undefined {
  return detected && KIND_BY_MIME[detected.mime];
}

/** The sender's name for a file, safe to save under and ending as its content says. */
export function safeFileName(given: string, storedMime: string): string {
  const stem = path.win32.basename(given).replace(UNSAFE_IN_NAMES, '').trim().replace(KNOWN_EXTENSION, '');
  const short = [...stem.replace(/^[.\s]+/, '').normalize()].slice(0, LONGEST_STEM).join('');
  return `${short || 'file'}${EXTENSION_BY_STORED_MIME[storedMime]}`;
}
