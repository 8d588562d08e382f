import type { Media } from '@creative-network/contract';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  Button,
  Field,
  Icon,
  showMenu,
  Tappable,
  useColumnWidth,
  type FieldProps,
} from '@/shared/components';
import { avatarSize, makeStyles, radius, space, useTheme } from '@/styles';
import { Picture } from '../../components/Picture';
import { usesMouse } from '../../device/pointer';
import { useUploads } from '../../services/useUploads';

export interface PictureFieldProps extends FieldProps {
  shape: 'avatar' | 'cover';
  url: string | null;
  /** Called with a finished upload, or with null when the picture is removed. */
  onChange: (media: Media | null) => void;
  onBusyChange?: (busy: boolean) => void;
}

export function PictureField({
  shape,
  url,
  onChange,
  onBusyChange,
  ...field
}: PictureFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const columnWidth = useColumnWidth(0);
  const { items, media, busy, pick, retryAll, reset } = useUploads({ max: 1, kinds: ['image'] });
  const pending = items[0];
  const noun = field.label.toLowerCase();

  const handOver = useEffectEvent(() => {
    if (!media[0]) return;
    onChange(media[0]);
    reset();
  });
  const reportBusy = useEffectEvent(() => onBusyChange?.(busy));
  useEffect(() => handOver(), [pending?.status]);
  useEffect(() => reportBusy(), [busy]);

  function choose(): void {
    if (usesMouse) return void pick('library');
    showMenu(field.label, [
      { label: 'Choose from library', icon: 'images-outline', onPress: () => pick('library') },
      { label: 'Take a photo', icon: 'camera-outline', onPress: () => pick('camera') },
    ]);
  }

  function remove(): void {
    if (pending) reset();
    else onChange(null);
  }

  return (
    <Field {...field} error={pending?.error ?? field.error}>
      <View style={shape === 'avatar' && styles.beside}>
        <Tappable label={`${url ? 'Change' : 'Add'} ${noun}`} onPress={choose} style={styles[shape]}>
          <View style={[styles.frame, shape === 'avatar' && styles.round]}>
            <Icon name={shape === 'avatar' ? 'person-outline' : 'image-outline'} size={36} color="brand" />
            {url && (
              <Picture
                url={url}
                width={shape === 'avatar' ? 2 * avatarSize.profile : columnWidth}
                style={StyleSheet.absoluteFill}
              />
            )}
            {busy && (
              <>
                <Image source={pending?.preview} accessibilityLabel="" style={StyleSheet.absoluteFill} />
                <ActivityIndicator
                  aria-label={`Uploading ${noun}`}
                  color={colors.onPicture}
                  style={styles.veil}
                />
              </>
            )}
          </View>
          <View style={[styles.badge, shape === 'cover' && styles.coverBadge]}>
            <Icon name="camera" size={16} color="onBrand" />
          </View>
        </Tappable>
        <View style={styles.actions}>
          {pending?.status === 'failed' && (
            <Button small variant="outline" label="Retry" onPress={retryAll} />
          )}
          {(url !== null || pending) && (
            <Button
              small
              variant="text"
              label={pending ? 'Cancel' : 'Remove'}
              accessibilityLabel={`${pending ? 'Cancel new' : 'Remove'} ${noun}`}
              onPress={remove}
            />
          )}
        </View>
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  avatar: { width: avatarSize.profile, height: avatarSize.profile, borderRadius: radius.pill },
  cover: { aspectRatio: 2.6, borderRadius: radius.card },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.brandSoft,
  },
  round: { borderRadius: radius.pill },
  veil: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 6,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.brand,
  },
  coverBadge: { right: space.sm, bottom: space.sm },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.xs },
}));
