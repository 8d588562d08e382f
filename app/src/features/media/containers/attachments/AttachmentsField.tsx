import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, Field, showMenu, Text, type FieldProps } from '@/shared/components';
import { space } from '@/styles';
import { usesMouse } from '../../device/pointer';
import type { Uploads } from '../../services/useUploads';
import { UploadRow, type UploadRowProps } from './UploadRow';

type AttachmentsFieldProps = Partial<FieldProps> & Omit<UploadRowProps, 'item'>;

function openCamera({ kinds, pick }: Uploads): void {
  // Only the iOS camera can switch between photo and video by itself.
  if (Platform.OS === 'ios' || !kinds.includes('video')) return void pick('camera');
  showMenu('Camera', [
    kinds.includes('image') && {
      label: 'Take a photo',
      icon: 'camera-outline',
      onPress: () => pick('camera'),
    },
    { label: 'Record a video', icon: 'videocam-outline', onPress: () => pick('videoCamera') },
  ]);
}

function Sources({ uploads }: { uploads: Uploads }): ReactElement {
  const look = { small: true, variant: 'outline' } as const;
  const browse = (): Promise<void> => uploads.pick('files');
  return (
    <View style={styles.sources}>
      {uploads.kinds.every((kind) => kind === 'document') ? (
        <Button {...look} icon="document-attach-outline" label="Attach PDF" onPress={browse} />
      ) : (
        <>
          <Button {...look} icon="images-outline" label="Library" onPress={() => uploads.pick('library')} />
          {!usesMouse && (
            <Button {...look} icon="camera-outline" label="Camera" onPress={() => openCamera(uploads)} />
          )}
          <Button {...look} icon="document-attach-outline" label="Files" onPress={browse} />
        </>
      )}
    </View>
  );
}

export function AttachmentsField({
  uploads,
  describeWith,
  label,
  ...field
}: AttachmentsFieldProps): ReactElement {
  const { items, max } = uploads;
  const count = max > 1 && items.length > 0 && (
    <Text variant="detail" color="secondary">{`${items.length} of ${max}`}</Text>
  );
  return (
    <Field label={label ?? 'Attachments'} hideLabel={!label && !count} {...field} aside={count}>
      {items.map((item) => (
        <UploadRow key={item.key} item={item} uploads={uploads} describeWith={describeWith} />
      ))}
      {items.length < max && <Sources uploads={uploads} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
