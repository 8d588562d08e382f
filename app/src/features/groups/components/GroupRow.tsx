import { disciplineLabel, type Group } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Avatar, Row, Text } from '@/shared/components';
import { joinFacts, plural } from '@/shared/services';

const STANDINGS = { active: 'Joined', invited: 'Invited', removed: null };

export function groupFacts({ privacy, memberCount }: Group): string {
  return joinFacts(privacy === 'private' ? 'Private group' : 'Public group', plural(memberCount, 'member'));
}

interface GroupRowProps {
  group: Group;
  onPress: () => void;
}

export function GroupRow({ group, onPress }: GroupRowProps): ReactElement {
  const about = group.description || joinFacts(...group.tags.map(disciplineLabel));
  return (
    <Row
      title={group.name}
      leading={<Avatar profile={{ displayName: group.name, avatarUrl: group.coverUrl }} size="rail" />}
      onPress={onPress}
    >
      <Text variant="detail" color="secondary">
        {joinFacts(groupFacts(group), group.membership && STANDINGS[group.membership.status])}
      </Text>
      {about !== '' && (
        <Text variant="small" numberOfLines={2}>
          {about}
        </Text>
      )}
    </Row>
  );
}
