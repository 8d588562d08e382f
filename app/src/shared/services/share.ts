import { offerFile, offerLink } from '../device/sharing';
import type { FileToShare } from '../device/sharing.types';
import { showError, showToast } from './toast';

/** Opens the phone's share sheet. A browser copies the link. */
export async function shareLink(url: string, title: string): Promise<void> {
  try {
    if ((await offerLink(url, title)) === 'copied') showToast('Link copied');
  } catch {
    showError("Couldn't share the link", () => void shareLink(url, title));
  }
}

/** Opens the phone's share sheet, from which a file can also be saved. A browser downloads it. */
export async function shareFile(file: FileToShare): Promise<void> {
  try {
    await offerFile(file);
  } catch {
    showError(`Couldn't get ${file.name}`, () => void shareFile(file));
  }
}
