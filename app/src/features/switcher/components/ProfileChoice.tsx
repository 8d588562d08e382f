import type { ProfileCard } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Badge, Icon, PersonRow } from '@/shared/components';
import { joinFacts } from '@/shared/services';

interface ProfileChoiceProps {
  profile: ProfileCard;
  isActive: boolean;
  unread: number;
  onPress: () => void;
}

export function ProfileChoice({ profile, isActive, unread, onPress }: ProfileChoiceProps): ReactElement {
  const kind = profile.kind === 'business' ? 'Business' : 'Personal';
  return (
    <PersonRow
      profile={profile}
      subtitle={joinFacts(kind, `@${profile.handle}`)}
      label={[profile.displayName, kind, isActive && 'active', unread > 0 && `${unread} unread`]
        .filter(Boolean)
        .join(', ')}
      selected={isActive}
      onPress={onPress}
      trailing={
        <>
          <Badge count={unread} />
          {isActive && <Icon name="checkmark-circle" size={24} color="brand" />}
        </>
      }
    />
  );
}
