import type { FileToShare, LinkOutcome } from './sharing.types';

const BYTE_ORDER_MARK = '\uFEFF';

export async function offerLink(url: string): Promise<LinkOutcome> {
  await navigator.clipboard.writeText(url);
  return 'copied';
}

async function download(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  return response.blob();
}

export async function offerFile(source: FileToShare): Promise<void> {
  // Reading a reply as text drops its byte-order mark, without which Excel misreads UTF-8.
  const blob =
    'url' in source
      ? await download(source.url)
      : new Blob([BYTE_ORDER_MARK, source.text], { type: source.mime });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = source.name;
  link.click();
  URL.revokeObjectURL(link.href);
}
