import { disciplineLabel, type Group } from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import { Avatar, Row, Text } from '@/shared/components';
import { joinFacts, plural } from '@/shared/services';

export function groupFacts({ privacy, memberCount }: Group): string {
  return joinFacts(privacy === 'private' ? 'Private group' : 'Public group', plural(memberCount, 'member'));
}

interface GroupRowProps {
  group: Group;
  onPress: () => void;
  trailing?: ReactNode;
}

export function GroupRow({ group, onPress, trailing }: GroupRowProps): ReactElement {
  const about = group.description || joinFacts(...group.tags.map(disciplineLabel));
  return (
    <Row
      title={group.name}
      leading={<Avatar profile={{ displayName: group.name, avatarUrl: group.coverUrl }} size="rail" />}
      onPress={onPress}
      trailing={trailing}
    >
      <Text variant="detail" color="secondary">
        {groupFacts(group)}
      </Text>
      {about !== '' && (
        <Text variant="small" numberOfLines={2}>
          {about}
        </Text>
      )}
    </Row>
  );
}
