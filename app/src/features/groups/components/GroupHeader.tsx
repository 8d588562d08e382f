import { disciplineLabel, type Group } from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/features/media';
import { Text, useColumnWidth } from '@/shared/components';
import { joinFacts } from '@/shared/services';
import { radius, space } from '@/styles';
import { groupFacts } from './GroupRow';

/** `children` are the buttons under it. */
export function GroupHeader({ group, children }: { group: Group; children: ReactNode }): ReactElement {
  const width = useColumnWidth(space.sm);
  return (
    <View style={styles.header}>
      {group.coverUrl && <Picture url={group.coverUrl} width={width} style={styles.cover} />}
      <View style={styles.words}>
        <Text variant="name" role="heading">
          {group.name}
        </Text>
        <Text variant="small" color="secondary">
          {joinFacts(groupFacts(group), ...group.tags.map(disciplineLabel))}
        </Text>
        {group.description !== '' && <Text variant="small">{group.description}</Text>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, padding: space.sm, paddingTop: 0 },
  cover: { width: '100%', aspectRatio: 2.2, borderRadius: radius.tile },
  words: { gap: space.xs, paddingHorizontal: space.xs },
});
