import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bone, Skeleton } from '@/shared/components';
import { radius, space } from '@/styles';

export function JobsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.cards}>
        {[0, 1, 2, 3].map((card) => (
          <Bone key={card} height={150} borderRadius={radius.card} />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.sm } });
