import type { Suggestion } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { PersonCard } from '@/shared/components';
import { suggestionReason } from '../services/suggestionReason';
import { ConnectButton } from './ConnectButton';

export function SuggestionCard({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const { profile } = suggestion;
  return (
    <PersonCard
      profile={profile}
      note={suggestionReason(suggestion)}
      actions={<ConnectButton small grow profile={profile} />}
    />
  );
}
