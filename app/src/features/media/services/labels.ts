import { MB, type Media } from '@creative-network/contract';

/** "588 B", "34 KB", "1.2 MB" */
export function formatBytes(bytes: number): string {
  if (bytes < 1024) return `${bytes} B`;
  return bytes < MB ? `${Math.round(bytes / 1024)} KB` : `${(bytes / MB).toFixed(1)} MB`;
}

/** "2:05" */
export function formatLength(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** What a screen reader says of an upload. */
export function describeMedia({ kind, alt, name }: Media): string {
  if (kind === 'image') return alt ?? 'Picture';
  return kind === 'video' ? `Video${alt ? `: ${alt}` : ''}` : name;
}
