import { LIMITS } from '@creative-network/contract';
import * as ImagePicker from 'expo-image-picker';
import { browseFiles, MIME_PATTERNS } from './fileBrowser';
import type { LocalFile, PickOutcome, PickRequest } from './localFile';

function toLocalFile(asset: ImagePicker.ImagePickerAsset): LocalFile {
  return {
    uri: asset.uri,
    name: asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1),
    mime: asset.mimeType ?? (asset.type === 'video' ? 'video/mp4' : 'image/jpeg'),
    bytes: asset.fileSize,
    width: asset.width,
    height: asset.height,
    seconds: asset.duration ? asset.duration / 1000 : undefined,
  };
}

export async function pickFiles({ source, kinds, limit }: PickRequest): Promise<PickOutcome> {
  if (source === 'files')
    return browseFiles(
      kinds.map((kind) => MIME_PATTERNS[kind]),
      limit,
    );

  const fromLibrary = source === 'library';
  // Access to selected photos only also counts as granted.
  const { granted } = await (fromLibrary
    ? ImagePicker.requestMediaLibraryPermissionsAsync()
    : ImagePicker.requestCameraPermissionsAsync());
  if (!granted) return 'denied';

  const mediaTypes: ImagePicker.MediaType[] = [];
  if (kinds.includes('image') && source !== 'videoCamera') mediaTypes.push('images');
  if (kinds.includes('video')) mediaTypes.push('videos');
  const { assets } = await (fromLibrary
    ? ImagePicker.launchImageLibraryAsync({
        mediaTypes,
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
        // H.264 in place of HEVC, which many browsers cannot play. With no preset, iOS copies the original
        // whatever the mode says, and fails on a video that is kept only in iCloud.
        videoExportPreset: ImagePicker.VideoExportPreset.HighestQuality,
        preferredAssetRepresentationMode:
          ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      })
    : ImagePicker.launchCameraAsync({ mediaTypes, videoMaxDuration: LIMITS.videoSeconds }));
  return (assets ?? []).map(toLocalFile);
}
