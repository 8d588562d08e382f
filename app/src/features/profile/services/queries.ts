import { api, type Profile, type ProfileCard, type ProfileSections } from '@creative-network/contract';
import { activeProfileId, queryClient, useApiQuery, type ApiQuery } from '@/shared/services';

export function useProfile(id: string): ApiQuery<Profile> {
  return useApiQuery(api.getProfile, { params: { id } }, { offline: true });
}

export function useSections(id: string): ApiQuery<ProfileSections> {
  return useApiQuery(api.getProfileSections, { params: { id } }, { offline: true });
}

function cardIn(value: unknown, id: string): ProfileCard | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  if ('handle' in value && 'id' in value) return value.id === id ? (value as ProfileCard) : undefined;
  for (const part of Object.values(value)) {
    const card = cardIn(part, id);
    if (card) return card;
  }
  return undefined;
}

/** The card that was tapped, from whichever list loaded it, so that its page has a name and a face at once. */
export function findLoadedCard(id: string): ProfileCard | undefined {
  const loaded = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey }) => queryKey[2] === activeProfileId() });
  return cardIn(
    loaded.map(({ state }) => state.data),
    id,
  );
}
