import { readFileSync } from 'node:fs';
import path from 'node:path';
import { api } from '@creative-network/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { choose, openApp, person } from '../../../test/app';
import { openViewer } from '.';

const input = (name: string) => path.join(__dirname, '../../../../server/test/inputs', name);
const asset = (name: string, more = {}) => ({
  uri: input(name),
  fileName: null,
  width: 600,
  height: 400,
  ...more,
});

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: async () => ({ uri: mockPoster }) }));
jest.mock('expo-file-system', () => ({
  File: class {
    exists = true;
  },
}));
const mockPoster = input('adobe-rgb.jpg');

// A phone's networking reads a `{ uri, name, type }` part from disk. Node's needs the bytes.
const { append } = FormData.prototype;
jest.spyOn(FormData.prototype, 'append').mockImplementation(function (field, { uri, name, type }) {
  append.call(this, field, new Blob([readFileSync(uri)], { type }), encodeURIComponent(name));
});

async function pickFromLibrary(permission: object, assets: object[] = []) {
  jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  fireEvent.press(await screen.findByRole('button', { name: 'Library' }));
}

test('refused permission leads to the settings', async () => {
  await openApp(await person(), 'Composer');
  await pickFromLibrary({ granted: false });
  await choose('Open Settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test("a phone's photo and video are uploaded and open in the viewer, and a long video is refused", async () => {
  const me = await person();
  await openApp(me, 'Composer');
  await pickFromLibrary({ granted: true, accessPrivileges: 'limited' }, [
    asset('phone.heic', { fileName: 'Café window.HEIC' }),
    asset('clip-with-gps.mp4', { type: 'video', duration: 2_000 }),
    asset('181-seconds.mp4', { type: 'video', duration: 181_000, uri: 'file:///never-read.mp4' }),
  ]);
  await screen.findByText('A video can be at most 3 minutes long');
  await waitFor(() => expect(screen.getAllByText(/^Uploaded/)).toHaveLength(2));
  fireEvent.press(screen.getByRole('button', { name: 'Remove never-read.mp4' }));
  fireEvent.press(screen.getByRole('button', { name: 'Publish' }));
  await screen.findByText('Post published');

  const { media } = (await me.call(api.getFeed)).items[0];
  expect(media).toMatchObject([
    { kind: 'image', name: 'Café window.jpg' },
    { kind: 'video', durationSec: 2, placeholder: expect.any(String) },
  ]);

  act(() => openViewer({ media }));
  fireEvent(screen.getByTestId('viewer-stage'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Close viewer' }));
  expect(screen.queryByText('1 of 2')).toBeNull();
});
