import type { Media } from '@creative-network/contract';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { showError } from '@/shared/services';

/** Shows a PDF in the phone's in-app browser, or in a new tab. */
export async function openDocument(media: Media): Promise<void> {
  try {
    await (Platform.OS === 'web' ? Linking.openURL(media.url) : openBrowserAsync(media.url));
  } catch {
    showError(`Couldn't open ${media.name}`, () => void openDocument(media));
  }
}
