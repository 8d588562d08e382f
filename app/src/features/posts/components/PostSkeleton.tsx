import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bone, Skeleton } from '@/shared/components';
import { avatarSize, radius, space } from '@/styles';

export function PostSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[1.2, 1.5].map((ratio) => (
        <Fragment key={ratio}>
          <View style={styles.head}>
            <Bone width={avatarSize.post} height={avatarSize.post} borderRadius={radius.pill} />
            <Bone width="40%" height={14} />
          </View>
          <Bone aspectRatio={ratio} />
          <Bone width="70%" height={12} />
        </Fragment>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.xs },
});
