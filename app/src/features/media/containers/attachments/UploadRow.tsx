import { CAPTION_LIMIT, LIMITS, type MediaKind } from '@creative-network/contract';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, IconButton, Tappable, Text, TextField, type IconName } from '@/shared/components';
import { makeStyles, radius, space } from '@/styles';
import { MediaThumbnail } from '../../components/MediaThumbnail';
import { ProgressBar } from '../../components/ProgressBar';
import { formatBytes } from '../../services/labels';
import type { Upload } from '../../services/uploadQueue';
import { shownMedia, type Uploads } from '../../services/useUploads';

const SIDE = 64;
const ICONS: Record<MediaKind, IconName> = {
  image: 'image-outline',
  video: 'videocam-outline',
  document: 'document-text-outline',
};

const DESCRIPTIONS = {
  alt: { name: 'Alt text', placeholder: "Describe it for people who can't see it", max: LIMITS.altText },
  caption: { name: 'Caption', placeholder: 'Caption (optional)', max: CAPTION_LIMIT },
};

export interface UploadRowProps {
  item: Upload;
  uploads: Uploads;
  /** Offers words for each picture and video. Either kind arrives as the upload's `alt`. */
  describeWith?: keyof typeof DESCRIPTIONS;
}

function statusOf({ error, media, progress }: Upload): string {
  if (error) return error;
  if (media) return `Uploaded · ${formatBytes(media.sizeBytes)}`;
  return progress < 1 ? `Uploading ${Math.round(progress * 100)}%` : 'Processing';
}

export function UploadRow({ item, uploads, describeWith }: UploadRowProps): ReactElement {
  const styles = useStyles();
  const { key, name, kind, status } = item;
  const media = shownMedia(item);
  const [isDescribing, setIsDescribing] = useState(item.alt !== '' || describeWith === 'caption');
  const description = describeWith && kind !== 'document' && !item.error ? DESCRIPTIONS[describeWith] : null;

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View style={styles.preview}>
          <Icon name={ICONS[kind]} size={26} color="brand" />
          {item.preview && (
            <Image source={item.preview} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          )}
          {media && <MediaThumbnail media={media} width={SIDE} height={SIDE} style={styles.stored} />}
        </View>
        <View style={styles.words}>
          <Text variant="small" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text
            variant="detail"
            color={item.error ? 'error' : 'secondary'}
            role={item.error ? 'alert' : undefined}
          >
            {statusOf(item)}
          </Text>
          {status === 'uploading' && <ProgressBar label={`Uploading ${name}`} fraction={item.progress} />}
        </View>
        <View style={styles.actions}>
          {status === 'failed' && (
            <Button
              small
              variant="text"
              label="Retry"
              accessibilityLabel={`Retry ${name}`}
              onPress={() => uploads.retry(key)}
            />
          )}
          {status === 'gone' && (
            <Button
              small
              variant="text"
              label="Choose"
              accessibilityLabel={`Choose ${name} again`}
              onPress={() => uploads.pick(kind === 'document' ? 'files' : 'library', key)}
            />
          )}
          {description && !isDescribing && (
            <Tappable
              label={`Add alt text to ${name}`}
              onPress={() => setIsDescribing(true)}
              style={styles.alt}
            >
              <Text variant="tiny" color="brand" maxFontSizeMultiplier={1.4} style={styles.altMark}>
                ALT
              </Text>
            </Tappable>
          )}
          {!item.error && uploads.items[0]?.key !== key && (
            <IconButton
              icon="arrow-up"
              size={20}
              color="secondary"
              label={`Move ${name} up`}
              onPress={() => uploads.moveUp(key)}
            />
          )}
          <IconButton
            icon="close"
            size={22}
            color="secondary"
            label={`Remove ${name}`}
            onPress={() => uploads.remove(key)}
          />
        </View>
      </View>
      {description && isDescribing && (
        <TextField
          hideLabel
          label={`${description.name} for ${name}`}
          placeholder={description.placeholder}
          value={item.alt}
          onChangeText={(alt) => uploads.setAlt(key, alt)}
          max={description.max}
          multiline
          style={styles.description}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.sm,
    padding: space.sm,
    paddingRight: 0,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  preview: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.brandSoft,
  },
  stored: { position: 'absolute' },
  // On a narrow screen the buttons take a line of their own, and leave the name its room.
  words: { flexGrow: 1, flexBasis: 110, gap: 3, marginLeft: space.sm },
  actions: { flexDirection: 'row', alignItems: 'center' },
  alt: { minWidth: 44, minHeight: 44, alignItems: 'center', justifyContent: 'center' },
  altMark: {
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderRadius: 5,
    borderColor: colors.brand,
  },
  description: { marginRight: space.sm },
}));
